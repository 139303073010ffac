import { getCompassDirection } from '@atiya/core/astronomy/compass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import type { Heading } from '@/device/DeviceAdapters';
import { colors, radii, spacing } from '@/theme/tokens';

import type { CompassFollowing } from './useCompassFollowing';

const ZOOM_STEP = 1.7;

type Props = { compass: CompassFollowing; onZoom: (scale: number) => void };

function describeHeading({ headingDegrees, needsCalibration }: Heading): string {
  return needsCalibration
    ? 'The compass needs calibrating. Move the phone in a figure of eight, away from metal.'
    : `Facing ${getCompassDirection(headingDegrees).long}. The sky ahead of you is at the bottom of the chart.`;
}

/** Drawn over the chart. Touches between the controls reach the chart. */
export function ChartControls({ compass, onZoom }: Props): ReactElement {
  const { isAvailable, isFollowing, heading, toggleFollowing } = compass;
  const compassColor = isFollowing ? 'accent' : 'bodyText';

  return (
    <>
      {heading && (
        <View style={styles.hint}>
          <Notice
            icon="compass-outline"
            tone={heading.needsCalibration ? 'accent' : 'neutral'}
            message={describeHeading(heading)}
          />
        </View>
      )}
      {isAvailable && (
        <Touchable
          role="switch"
          aria-checked={isFollowing}
          onPress={() => void toggleFollowing()}
          style={[styles.compass, { borderColor: isFollowing ? colors.accent : colors.border }]}
        >
          <Icon name="compass-outline" color={compassColor} />
          <AppText variant="smallLabel" color={compassColor}>
            Follow compass
          </AppText>
        </Touchable>
      )}
      <View style={styles.zoom}>
        <IconButton icon="remove" label="Zoom out" onPress={() => onZoom(1 / ZOOM_STEP)} />
        <IconButton icon="add" label="Zoom in" onPress={() => onZoom(ZOOM_STEP)} />
      </View>
    </>
  );
}

const bottomRow = {
  position: 'absolute',
  bottom: spacing.medium,
  flexDirection: 'row',
  gap: spacing.small,
} as const;

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: spacing.tiny,
    left: spacing.screen,
    right: spacing.screen,
    borderRadius: radii.button,
    backgroundColor: colors.cardEnd,
    pointerEvents: 'none',
  },
  compass: {
    ...bottomRow,
    left: spacing.screen,
    alignItems: 'center',
    paddingHorizontal: spacing.medium,
    borderRadius: radii.pill,
    borderWidth: 1,
    backgroundColor: colors.cardEnd,
  },
  zoom: { ...bottomRow, right: spacing.screen },
});
