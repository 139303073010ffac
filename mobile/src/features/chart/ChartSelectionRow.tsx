import { computeObjectState } from '@atiya/core/astronomy/visibility';
import type { SkyObject } from '@atiya/core/catalog/skyObject';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { ObjectPicture } from '@/features/objects/ObjectPicture';
import type { SkyMoment } from '@/features/sky/skyMoment';
import { describeVisibility } from '@/features/sky/skyText';
import { createTimeParams } from '@/features/sky/timeParams';

const IMAGE_SIZE = 38;

type Props = { object: SkyObject | undefined; moment: SkyMoment };

export function ChartSelectionRow({ object, moment }: Props): ReactElement {
  const navigation = useNavigation();
  const { night, time } = moment;

  if (!object) {
    return (
      <ListRow
        icon="search-outline"
        title="Search the sky"
        subtitle="Or tap an object"
        onPress={() => navigation.navigate('ObjectSearch')}
      />
    );
  }
  return (
    <ListRow
      leading={<ObjectPicture night={night} object={object} time={time} size={IMAGE_SIZE} />}
      title={object.name}
      subtitle={describeVisibility(computeObjectState(night, object, time), moment)}
      onPress={() =>
        navigation.navigate('ObjectDetail', { objectId: object.id, ...createTimeParams(moment) })
      }
    />
  );
}
