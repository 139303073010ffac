import { findSkyObject } from '@atiya/core/catalog/catalog';
import { Image } from 'expo-image';
import { memo, type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { IconTile } from '@/components/IconTile';
import { starColors } from '@/theme/skyColors';
import { radii } from '@/theme/tokens';

import { getImageAssetId } from './skyImages';

type Props = { objectId: string; size: number };

function StarGlow({ color, size }: { color: string; size: number }): ReactElement {
  const gradientId = useId();

  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={0.6} />
          <Stop offset={0.45} stopColor={color} stopOpacity={0.16} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={50} fill={`url(#${gradientId})`} />
      <Circle r={11} fill={color} />
    </Svg>
  );
}

/** Decorative. The Moon is shown full; `MoonImage` draws its phase. */
export const SkyObjectImage = memo(function SkyObjectImage({
  objectId,
  size,
}: Props): ReactElement {
  const object = findSkyObject(objectId);
  const assetId = getImageAssetId(objectId);

  if (object?.kind === 'star') return <StarGlow color={starColors[object.color]} size={size} />;
  if (assetId === undefined) return <IconTile icon="sparkles-outline" size={size} />;
  const borderRadius = object?.kind === 'deep_sky' ? radii.tile : 0;
  return <Image source={assetId} alt="" style={{ width: size, height: size, borderRadius }} />;
});
