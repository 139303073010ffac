import { type ChartLabel, LABEL_FONT_SIZE } from '@atiya/core/chart/labels';
import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { useSettingsStore } from '@/state/settingsStore';
import { colors } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

type LabelStyle = { fontFamily: string; fontSize: number; color: string };

const FIXED_OBJECT_STYLE = {
  fontFamily: fontFamilies.regular,
  fontSize: LABEL_FONT_SIZE,
  color: colors.bodyText,
};
const BODY_STYLE = {
  ...FIXED_OBJECT_STYLE,
  fontFamily: fontFamilies.semibold,
  color: colors.highlight,
};

const LABEL_STYLES: Record<ChartLabel['kind'], LabelStyle> = {
  moon: BODY_STYLE,
  planet: BODY_STYLE,
  star: FIXED_OBJECT_STYLE,
  deep_sky: FIXED_OBJECT_STYLE,
  constellation: { ...FIXED_OBJECT_STYLE, color: colors.accent },
  compass: { fontFamily: fontFamilies.wordmark, fontSize: 13, color: colors.accent },
};

type Props = { labels: ChartLabel[] };

export function ChartLabels({ labels }: Props): ReactElement[] {
  const isRedMode = useSettingsStore((settings) => settings.isRedMode);

  return labels.map(({ kind, text, x, y, textAnchor }) => {
    const { color, ...font } = LABEL_STYLES[kind];
    const textProps = { x, y, textAnchor, ...font };
    // react-native-svg has no paint-order, so the outline is a separate element below the text.
    return (
      <Fragment key={`${kind}-${text}`}>
        <Text
          {...textProps}
          fill="none"
          stroke={colors.backgroundEnd}
          strokeOpacity={0.75}
          strokeWidth={2.5}
          strokeLinejoin="round"
        >
          {text}
        </Text>
        <Text {...textProps} fill={isRedMode ? colors.highlight : color}>
          {text}
        </Text>
      </Fragment>
    );
  });
}
