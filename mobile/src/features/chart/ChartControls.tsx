import type { ViewSize } from '@atiya/core/chart/labelPlacement';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import type { CompassFollowing } from './useCompassFollowing';

const ZOOM_STEP = 1.7;
const CORNER_INSET = spacing.small;

type Props = { viewSize: ViewSize; compass: CompassFollowing; onZoom: (scale: number) => void };

/** One control per corner of the view, outside the all-sky chart's circle. */
export function ChartControls({ viewSize, compass, onZoom }: Props): ReactElement {
  const { isAvailable, isFollowing, toggleFollowing } = compass;
  const compassColor = isFollowing ? 'accent' : 'bodyText';
  const heightAboveChart = (viewSize.height - viewSize.width) / 2;

  return (
    <>
      {isAvailable && (
        <Touchable
          role="switch"
          aria-label="Follow compass"
          aria-checked={isFollowing}
          onPress={() => void toggleFollowing()}
          style={[styles.compass, { borderColor: isFollowing ? colors.accent : colors.border }]}
        >
          <Icon name="compass-outline" color={compassColor} />
          {heightAboveChart >= CORNER_INSET + sizes.touchTarget && (
            <AppText variant="smallLabel" color={compassColor}>
              Follow compass
            </AppText>
          )}
        </Touchable>
      )}
      <View style={styles.zoomOut}>
        <IconButton icon="remove" label="Zoom out" onPress={() => onZoom(1 / ZOOM_STEP)} />
      </View>
      <View style={styles.zoomIn}>
        <IconButton icon="add" label="Zoom in" onPress={() => onZoom(ZOOM_STEP)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  compass: {
    position: 'absolute',
    top: CORNER_INSET,
    left: CORNER_INSET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 11,
    borderRadius: radii.pill,
    borderWidth: 1,
    backgroundColor: colors.cardEnd,
  },
  zoomOut: { position: 'absolute', bottom: CORNER_INSET, left: CORNER_INSET },
  zoomIn: { position: 'absolute', bottom: CORNER_INSET, right: CORNER_INSET },
});
