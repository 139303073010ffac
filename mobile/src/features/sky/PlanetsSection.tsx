import { listPlanetStates, type ObjectState } from '@atiya/core/astronomy/visibility';
import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';

import { PlanetStateRow } from './PlanetStateRow';
import type { SkyMoment } from './skyMoment';

type Props = { moment: SkyMoment };

function isObservableWithoutTelescope({ object, visibility, appearsAt }: ObjectState): boolean {
  return object.minInstrument !== 'telescope' && (visibility === 'visible' || appearsAt !== null);
}

export function PlanetsSection({ moment }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const states = listPlanetStates(moment.night, moment.time).filter(
    (state) => isExpanded || isObservableWithoutTelescope(state),
  );

  return (
    <>
      <SectionHeader
        title="Planets"
        action={{
          label: isExpanded ? 'Show fewer' : 'All seven',
          onPress: () => setIsExpanded(!isExpanded),
        }}
      />
      {states.length === 0 ? (
        <Notice message="No bright planet is in view for the rest of this night." />
      ) : (
        <RowGroup>
          {states.map((state) => (
            <PlanetStateRow key={state.object.id} state={state} moment={moment} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
