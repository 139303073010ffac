import { getCompassDirection } from '@atiya/core/astronomy/compass';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Heading } from '@/device/DeviceAdapters';
import { spacing } from '@/theme/tokens';

type Props = { heading: Heading };

export function CompassHint({
  heading: { headingDegrees, needsCalibration },
}: Props): ReactElement {
  return (
    <AppText
      variant="secondary"
      color={needsCalibration ? 'accentText' : 'bodyText'}
      maxFontSizeMultiplier={1.2}
      aria-live="polite"
      style={styles.hint}
    >
      {needsCalibration
        ? 'The compass needs calibrating. Move the phone in a figure of eight.'
        : `Facing ${getCompassDirection(headingDegrees).long}. Ahead is at the bottom.`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.screen, paddingVertical: spacing.tiny, textAlign: 'center' },
});
