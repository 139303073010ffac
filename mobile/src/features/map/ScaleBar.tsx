import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';

import { colors, spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

import type { MapProjection } from './mapProjection';

const KM_PER_LATITUDE_DEGREE = 111.2;
const MAX_BAR_WIDTH = 96;
const BAR_LENGTHS_KM = [200, 100, 50, 20, 10, 5, 2];

type Props = { projection: MapProjection };

export function ScaleBar({ projection }: Props): ReactElement {
  const pointsPerKm = projection.pointsPerLatitudeDegree / KM_PER_LATITUDE_DEGREE;
  const lengthKm = BAR_LENGTHS_KM.find((length) => length * pointsPerKm <= MAX_BAR_WIDTH) ?? 1;
  const barWidth = lengthKm * pointsPerKm;
  const right = projection.width - spacing.screen;
  const bottom = projection.height - spacing.screen;

  return (
    <>
      <Path
        d={`M${right} ${bottom - 5}v5h${-barWidth}v-5`}
        fill="none"
        stroke={colors.secondaryText}
      />
      <Text
        x={right - barWidth / 2}
        y={bottom - 6}
        textAnchor="middle"
        fontFamily={fontFamilies.regular}
        fontSize={11}
        fill={colors.secondaryText}
      >
        {`${lengthKm} km`}
      </Text>
    </>
  );
}
