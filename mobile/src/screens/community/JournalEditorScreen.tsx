import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

type Props = StaticScreenProps<
  | { entryId?: string; prefill?: { target: string; observedAt: string; locationName?: string } }
  | undefined
>;

export function JournalEditorScreen({ route }: Props): ReactElement {
  return (
    <ScreenLayout key={JSON.stringify(route.params)} eyebrow="Atiya" title="JournalEditor">
      {null}
    </ScreenLayout>
  );
}
