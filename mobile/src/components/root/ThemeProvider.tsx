import type { ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { paperTheme } from '@/theme/libraryThemes';

type Props = { children: ReactNode };

export function ThemeProvider({ children }: Props): ReactElement {
  return <PaperProvider theme={paperTheme}>{children}</PaperProvider>;
}
