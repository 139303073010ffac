import { WORLD_LAND_RINGS } from '@atiya/core/geography/outlines';
import { type ReactElement, useMemo } from 'react';
import { Path, Rect } from 'react-native-svg';

import { mapColors } from '@/theme/mapColors';

import { type MapProjection, projectCoordinates } from './mapProjection';

type Props = { projection: MapProjection };

export function WorldLayer({ projection }: Props): ReactElement {
  const { width, height, pointsPerLatitudeDegree: scale } = projection;
  // The path is in degrees, so a change of region changes only its transform.
  const landPath = useMemo(
    () => WORLD_LAND_RINGS.map((ring) => `M${ring.join('L')}Z`).join(''),
    [],
  );
  const origin = projectCoordinates(projection, { latitudeDegrees: 0, longitudeDegrees: 0 });
  // A second copy of the world fills the part of the view that lies past the antimeridian.
  const copyOffsets = [0, (origin.x < width / 2 ? 360 : -360) * scale];

  return (
    <>
      <Rect width={width} height={height} fill={mapColors.sea} />
      {copyOffsets.map((offset, index) => (
        <Path
          key={index}
          d={landPath}
          transform={`translate(${origin.x + offset} ${origin.y}) scale(${scale} ${-scale})`}
          fill={mapColors.land}
          fillRule="evenodd"
          stroke={mapColors.coastline}
          strokeWidth={0.5 / scale}
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}
