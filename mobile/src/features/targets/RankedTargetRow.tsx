import { describePosition } from '@atiya/core/astronomy/compass';
import type { RankedTarget } from '@atiya/core/astronomy/targetRanking';
import { formatInstant } from '@atiya/core/time/formatting';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { ObjectPicture } from '@/features/objects/ObjectPicture';
import { useLogObservation } from '@/features/objects/useLogObservation';
import { AltitudeSparkline } from '@/features/sky/AltitudeSparkline';
import { formatPosition } from '@/features/sky/skyText';
import type { SelectedNight } from '@/features/sky/useSelectedNight';
import { spacing } from '@/theme/tokens';

const MIN_SPARKLINE_WINDOW_WIDTH = 375;
const WASH_OUT_NOTE = 'Washed out by the Moon';

type Props = { target: RankedTarget; selection: SelectedNight };

export function RankedTargetRow({
  target,
  selection: { site, night, isTonight, now },
}: Props): ReactElement {
  const navigation = useNavigation();
  const logObservation = useLogObservation();
  const { width, fontScale } = useWindowDimensions();
  const { object, time, isWashedOutByMoon } = target;
  const timeLabel = isTonight && time <= now ? 'Now' : formatInstant(time, 'time', site.zone);
  const isUnnamed = object.kind === 'deep_sky' && object.designations.includes(object.name);
  const scorePercent = Math.round(target.score * 100);
  const description = `${object.name}, ${timeLabel}, ${describePosition(target)}, score ${scorePercent}`;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={isWashedOutByMoon ? `${description}. ${WASH_OUT_NOTE}` : description}
        onPress={() =>
          navigation.navigate('ObjectDetail', {
            objectId: object.id,
            nightDate: isTonight ? null : night.date,
          })
        }
        style={styles.target}
      >
        <ObjectPicture night={night} object={object} time={time} size={44} />
        <View style={styles.text}>
          <AppText variant="label">
            {object.name}
            {isUnnamed && <AppText variant="secondary">{` ${object.category}`}</AppText>}
          </AppText>
          <AppText variant="secondary">{`${timeLabel} · ${formatPosition(target)}`}</AppText>
          {isWashedOutByMoon && (
            <AppText variant="caption" color="accentText">
              {WASH_OUT_NOTE}
            </AppText>
          )}
        </View>
        {width / fontScale >= MIN_SPARKLINE_WINDOW_WIDTH && (
          <AltitudeSparkline night={night} object={object} time={time} />
        )}
        <AppText variant="sectionTitle" color="accent" style={styles.score}>
          {scorePercent}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={`Log this: ${object.name}`}
        onPress={() => logObservation(object)}
        style={styles.logButton}
      >
        <Icon name="create-outline" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -spacing.tiny, marginRight: -spacing.card },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.medium,
  },
  text: { flex: 1, gap: 2, marginLeft: 6 },
  score: { minWidth: 26, textAlign: 'right' },
  logButton: { alignItems: 'center', justifyContent: 'center' },
});
