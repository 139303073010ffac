import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

type Props = StaticScreenProps<{ eventId: string }>;

export function EventDetailScreen({ route }: Props): ReactElement {
  return (
    <ScreenLayout key={JSON.stringify(route.params)} eyebrow="Atiya" title="EventDetail">
      {null}
    </ScreenLayout>
  );
}
