import { listBrightStarStates } from '@atiya/core/astronomy/visibility';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/theme/tokens';

import type { SkyMoment } from './skyMoment';
import { SkyObjectImage } from './SkyObjectImage';
import { formatPosition, getVisibilityLabel } from './skyText';

type TileProps = { objectId: string; name: string; caption: string };

const StarTile = memo(function StarTile({ objectId, name, caption }: TileProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('ObjectDetail', { objectId })} style={styles.tile}>
      <View style={styles.image}>
        <SkyObjectImage objectId={objectId} size={36} />
      </View>
      <AppText variant="label">{name}</AppText>
      <AppText variant="secondary">{caption}</AppText>
    </Card>
  );
});

type Props = { moment: SkyMoment };

export function BrightStarsSection({ moment }: Props): ReactElement {
  const navigation = useNavigation();
  const states = listBrightStarStates(moment.night, moment.time);

  return (
    <>
      <SectionHeader
        title="Bright stars"
        action={{ label: 'Search', onPress: () => navigation.navigate('ObjectSearch') }}
      />
      {states.length === 0 ? (
        <Notice message="The sky is too light for stars for the rest of this night." />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        >
          {states.map((state) => (
            <StarTile
              key={state.object.id}
              objectId={state.object.id}
              name={state.object.name}
              caption={
                state.visibility === 'visible'
                  ? formatPosition(state)
                  : getVisibilityLabel(state, moment)
              }
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.screen },
  listContent: { gap: 10, paddingHorizontal: spacing.screen },
  tile: { minWidth: 104, gap: 0, paddingTop: 6, paddingBottom: 14 },
  image: { marginLeft: -10 },
});
