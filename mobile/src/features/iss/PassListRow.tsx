import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';

import { type PassProps, PassReminderButton } from './PassReminderButton';
import { formatPassStart, summarizePass } from './passText';

export function PassListRow({ pass, site, now }: PassProps): ReactElement {
  return (
    <ListRow
      title={formatPassStart(pass, { now, zone: site.zone })}
      subtitle={summarizePass(pass)}
      trailing={<PassReminderButton pass={pass} site={site} now={now} />}
    />
  );
}
