import { computeMoonPhase } from '@atiya/core/astronomy/moonPhase';
import { listNextMoonQuarters } from '@atiya/core/astronomy/moonQuarters';
import { formatInstant } from '@atiya/core/time/formatting';
import { type ReactElement, useMemo } from 'react';

import { AppText } from '@/components/AppText';
import { DateTile } from '@/components/DateTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import type { SkyMoment } from '@/features/sky/skyMoment';
import { describeIllumination } from '@/features/sky/skyText';

type Props = { moment: SkyMoment };

export function MoonQuartersSection({ moment }: Props): ReactElement {
  const timeMs = moment.time.getTime();
  const quarters = useMemo(() => listNextMoonQuarters(new Date(timeMs)), [timeMs]);
  const phase = computeMoonPhase(moment.time);

  return (
    <>
      <SectionHeader title="Next quarters" />
      <AppText variant="secondary">
        {`${moment.isLive ? 'Now' : 'That night'}: ${phase.phaseName} · ${describeIllumination(phase)}`}
      </AppText>
      <RowGroup>
        {quarters.map(({ phaseName, time }) => (
          <ListRow
            key={phaseName}
            leading={<DateTile time={time} zone={moment.zone} />}
            title={phaseName}
            subtitle={formatInstant(time, 'longWeekdayTime', moment.zone)}
          />
        ))}
      </RowGroup>
    </>
  );
}
