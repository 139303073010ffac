import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, radii, spacing } from '@/theme/tokens';

type Props = { progressFraction: number };

export function UploadProgress({ progressFraction }: Props): ReactElement {
  const progressPercent = Math.round(progressFraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Upload"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPercent}
      style={styles.container}
    >
      <AppText variant="smallLabel" color="bodyText">
        {progressPercent < 100 ? `Uploading, ${progressPercent}%` : 'Finishing'}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${progressPercent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.tiny, paddingBottom: spacing.tiny },
  track: { borderRadius: radii.pill, backgroundColor: colors.neutralFill, overflow: 'hidden' },
  fill: { height: 6, backgroundColor: colors.accent },
});
