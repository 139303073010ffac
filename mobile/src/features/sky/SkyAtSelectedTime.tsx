import { memo, type ReactElement } from 'react';

import { AllSkyChart } from '@/features/chart/AllSkyChart';
import { ConditionsSection } from '@/features/conditions/ConditionsSection';
import { useSkySelectionStore } from '@/state/skySelectionStore';

import { BrightStarsSection } from './BrightStarsSection';
import { DarknessCard } from './DarknessCard';
import { DeferredContent } from './DeferredContent';
import { MoonCard } from './MoonCard';
import { PlanetsSection } from './PlanetsSection';
import { createSkyMoment } from './skyMoment';
import { TimeControl } from './TimeControl';
import type { SelectedNight } from './useSelectedNight';

type Props = { selectedNight: SelectedNight };

/** The Sky tab's only subscriber to `sliderTime`, so a slider step renders nothing outside it. */
export const SkyAtSelectedTime = memo(function SkyAtSelectedTime({
  selectedNight,
}: Props): ReactElement {
  const sliderTime = useSkySelectionStore((selection) => selection.sliderTime);
  const moment = createSkyMoment(selectedNight, sliderTime);
  const { site, night, isTonight } = selectedNight;

  return (
    <>
      <AllSkyChart night={night} time={moment.time} />
      <TimeControl moment={moment} onChange={useSkySelectionStore.setState} />
      <MoonCard moment={moment} />
      <DeferredContent>
        <DarknessCard night={night} zone={site.zone} isTonight={isTonight} />
        <PlanetsSection moment={moment} />
        <BrightStarsSection moment={moment} />
        <ConditionsSection site={site} night={night} time={moment.time} />
      </DeferredContent>
    </>
  );
});
