import type { ObjectState } from '@atiya/core/astronomy/visibility';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import type { SkyMoment } from '@/features/sky/skyMoment';
import { describeVisibility } from '@/features/sky/skyText';
import { spacing } from '@/theme/tokens';

import { ObjectPicture } from './ObjectPicture';
import { describeInstrument } from './objectText';

const MAX_PICTURE_SIZE = 116;
const PICTURE_WIDTH_FRACTION = 0.28;
const MAX_LARGE_TITLE_LENGTH = 9;

type Props = { eyebrow: string; state: ObjectState; moment: SkyMoment };

export function ObjectHeading({ eyebrow, state, moment }: Props): ReactElement {
  const { object, magnitude, visibility } = state;
  const { name, meiteilonName } = object;
  const { width, fontScale } = useWindowDimensions();
  // With large text, a word such as "Andromeda" needs part of the picture's width.
  const pictureSize =
    Math.min(width * PICTURE_WIDTH_FRACTION, MAX_PICTURE_SIZE) / Math.max(fontScale, 1);

  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="eyebrow">{eyebrow}</AppText>
          <AppText
            variant="screenTitle"
            role="heading"
            maxFontSizeMultiplier={1.15}
            style={name.length <= MAX_LARGE_TITLE_LENGTH && styles.largeTitle}
          >
            {name}
          </AppText>
          {meiteilonName && (
            <AppText color="accentText">{`${meiteilonName.meeteiMayek} · ${meiteilonName.romanized}`}</AppText>
          )}
          <AppText variant="secondary">{describeInstrument(object, magnitude)}</AppText>
        </View>
        <ObjectPicture night={moment.night} object={object} time={moment.time} size={pictureSize} />
      </View>
      <View style={styles.row}>
        <Badge
          label={describeVisibility(state, moment)}
          tone={visibility === 'visible' ? 'success' : 'neutral'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.tiny, marginBottom: spacing.tiny },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  text: { flex: 1, gap: 2, paddingBottom: spacing.tiny },
  largeTitle: { fontSize: 38, lineHeight: 48 },
});
