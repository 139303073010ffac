import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

type Props = StaticScreenProps<{ objectId?: string; time?: string } | undefined>;

export function SkyChartScreen({ route }: Props): ReactElement {
  return (
    <ScreenLayout key={JSON.stringify(route.params)} eyebrow="Atiya" title="SkyChart">
      {null}
    </ScreenLayout>
  );
}
