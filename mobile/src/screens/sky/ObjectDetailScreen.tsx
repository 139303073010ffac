import { findConstellationName } from '@atiya/core/astronomy/constellation';
import { computeObjectSchedule } from '@atiya/core/astronomy/objectSchedule';
import { computeObjectState } from '@atiya/core/astronomy/visibility';
import { findSkyObject } from '@atiya/core/catalog/catalog';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useSite } from '@/features/location/useSite';
import { FinderSection } from '@/features/objects/FinderSection';
import { MoonQuartersSection } from '@/features/objects/MoonQuartersSection';
import { getNightLabel } from '@/features/objects/nightLabel';
import { ObjectHeading } from '@/features/objects/ObjectHeading';
import { getKindName, listOtherNames } from '@/features/objects/objectText';
import { ScheduleCard } from '@/features/objects/ScheduleCard';
import { useLogObservation } from '@/features/objects/useLogObservation';
import { createViewingAdvice } from '@/features/objects/viewingAdvice';
import { getImageCredit } from '@/features/sky/skyImages';
import { createSkyMoment } from '@/features/sky/skyMoment';
import { resolveTimeParams, type TimeParams } from '@/features/sky/timeParams';
import { useNight } from '@/features/sky/useSelectedNight';

type Props = StaticScreenProps<{ objectId: string } & TimeParams>;

export function ObjectDetailScreen({ route }: Props): ReactElement {
  const { nightDate, sliderTime } = resolveTimeParams(route.params);
  const selection = useNight(useSite(), nightDate);
  const logObservation = useLogObservation();
  const object = findSkyObject(route.params.objectId);

  if (object === undefined) {
    return (
      <ScreenLayout eyebrow="Sky" title="Unknown object">
        <EmptyState icon="telescope-outline" title="This object is not in the catalogue" />
      </ScreenLayout>
    );
  }

  const moment = createSkyMoment(selection, sliderTime);
  const state = computeObjectState(moment.night, object, moment.time);
  const schedule = computeObjectSchedule(moment.night, object, moment.now);
  const { headline, position } = createViewingAdvice(schedule, object, moment);
  const eyebrow = `${getKindName(object)} · in ${findConstellationName(object, moment.time)}`;
  const otherNames = listOtherNames(object);
  const imageCredit = getImageCredit(object.id);

  return (
    <ScreenLayout
      eyebrow={eyebrow}
      title={object.name}
      heading={<ObjectHeading eyebrow={eyebrow} state={state} moment={moment} />}
    >
      <ScheduleCard
        eyebrow={`${getNightLabel(selection)} · ${selection.site.name}`}
        headline={headline}
        schedule={schedule}
        state={state}
        moment={moment}
      />
      {position && <FinderSection object={object} position={position} moment={moment} />}
      <AppText>{object.description}</AppText>
      {otherNames.length > 0 && (
        <AppText variant="secondary">{`Also known as ${otherNames.join(', ')}.`}</AppText>
      )}
      <Button
        label="Log this"
        icon="create-outline"
        variant="outlined"
        onPress={() => logObservation(object)}
      />
      {object.kind === 'moon' && <MoonQuartersSection moment={moment} />}
      {imageCredit !== undefined && <AppText variant="caption">{`Image: ${imageCredit}`}</AppText>}
    </ScreenLayout>
  );
}
