import { computeObjectState } from '@atiya/core/astronomy/visibility';
import type { SkyObject } from '@atiya/core/catalog/skyObject';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import type { SkyMoment } from '@/features/sky/skyMoment';
import { getVisibilityLabel } from '@/features/sky/skyText';

import { ObjectPicture } from './ObjectPicture';
import { getKindName, listOtherNames } from './objectText';

type Props = { object: SkyObject; moment: SkyMoment };

export function SearchResultRow({ object, moment }: Props): ReactElement {
  const navigation = useNavigation();
  const { night, time } = moment;
  const state = computeObjectState(night, object, time);
  const classification = [...listOtherNames(object).slice(0, 1), getKindName(object)].join(' · ');

  return (
    <ListRow
      leading={<ObjectPicture night={night} object={object} time={time} size={44} />}
      title={object.name}
      subtitle={
        <>
          {`${classification}\n`}
          <AppText
            variant="secondary"
            color={state.visibility === 'visible' ? 'success' : 'secondaryText'}
          >
            {getVisibilityLabel(state, moment)}
          </AppText>
        </>
      }
      onPress={() => navigation.navigate('ObjectDetail', { objectId: object.id })}
    />
  );
}
