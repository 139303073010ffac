import type { ReactElement } from 'react';
import { Circle, G, Text, type TextProps } from 'react-native-svg';

import type { MapMarker } from '@/device/DeviceAdapters';
import { colors } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

import { layOutMapLabels, MAP_FONT_SIZE, type MapLabelKind } from './mapLabels';
import { type MapProjection, projectCoordinates } from './mapProjection';

const LABEL_STYLES: Record<MapLabelKind, TextProps> = {
  marker: { fontFamily: fontFamilies.semibold, fontSize: MAP_FONT_SIZE, fill: colors.text },
  city: { fontFamily: fontFamilies.regular, fontSize: MAP_FONT_SIZE, fill: colors.bodyText },
  territory: { fontFamily: fontFamilies.wordmark, fontSize: 10, fill: colors.cloud },
};

type Props = { projection: MapProjection; markers: MapMarker[] };

export function MarkerLayer({ projection, markers }: Props): ReactElement {
  return (
    <>
      {markers.map(({ id, coordinates, isSelected }) => {
        const { x, y } = projectCoordinates(projection, coordinates);
        const color = isSelected ? colors.highlight : colors.accent;
        return (
          <G key={id} fill={color}>
            <Circle cx={x} cy={y} r={9} fillOpacity={0.18} stroke={isSelected ? color : 'none'} />
            <Circle cx={x} cy={y} r={5} stroke={colors.background} />
          </G>
        );
      })}
      {layOutMapLabels(projection, markers).map(({ text, kind, x, y, textAnchor }, index) => {
        const textProps = { x, y, textAnchor, ...LABEL_STYLES[kind] };
        // The first copy is a halo that keeps the label legible over a border or a track.
        return (
          <G key={index}>
            <Text {...textProps} stroke={colors.night} strokeWidth={3} strokeLinejoin="round">
              {text}
            </Text>
            <Text {...textProps}>{text}</Text>
          </G>
        );
      })}
    </>
  );
}
