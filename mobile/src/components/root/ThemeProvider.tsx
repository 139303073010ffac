import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { paperTheme } from '@/theme/libraryThemes';

import type { IconName } from '../Icon';

type Props = { children: ReactNode };

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons name={name as IconName} color={color} size={size} aria-hidden />
  ),
};

export function ThemeProvider({ children }: Props): ReactElement {
  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      {children}
    </PaperProvider>
  );
}
