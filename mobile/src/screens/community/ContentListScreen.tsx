import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

type Props = StaticScreenProps<{ kind: 'learning' | 'laureate' | 'story' | 'manipur_scientist' }>;

export function ContentListScreen({ route }: Props): ReactElement {
  return (
    <ScreenLayout key={JSON.stringify(route.params)} eyebrow="Atiya" title="ContentList">
      {null}
    </ScreenLayout>
  );
}
