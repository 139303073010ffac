import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useSettingsStore } from '@/state/settingsStore';
import { type ColorName, colors } from '@/theme/tokens';
import { fontFamilies, textStyles, type TextVariant } from '@/theme/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

const MEETEI_MAYEK_RUN = /([\uAAE0-\uAAFF\uABC0-\uABFF]+)/;

/** The Latin fonts have no Meetei Mayek glyphs, and older phones have no fallback for them. */
function applyScriptFonts(children: ReactNode): ReactNode {
  if (Array.isArray(children)) return Children.map(children, applyScriptFonts);
  if (typeof children !== 'string' || !MEETEI_MAYEK_RUN.test(children)) return children;
  return children.split(MEETEI_MAYEK_RUN).map((run, index) =>
    MEETEI_MAYEK_RUN.test(run) ? (
      <Text key={index} style={styles.meeteiMayek}>
        {run}
      </Text>
    ) : (
      run
    ),
  );
}

export function AppText({
  variant = 'body',
  color,
  style,
  children,
  ...textProps
}: Props): ReactElement {
  const isRedMode = useSettingsStore((settings) => settings.isRedMode);
  // Red mode keeps only the red channel, in which grey and green text is too dim to read.
  const colorName = isRedMode && color !== 'onAccent' ? 'highlight' : color;

  return (
    <Text
      maxFontSizeMultiplier={variant === 'screenTitle' ? 1.3 : 2}
      style={[textStyles[variant], colorName && { color: colors[colorName] }, style]}
      {...textProps}
    >
      {applyScriptFonts(children)}
    </Text>
  );
}

const styles = StyleSheet.create({
  meeteiMayek: { fontFamily: fontFamilies.meeteiMayek },
});
