import type { Token } from 'marked';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { openLink } from '@/services/externalLinks';
import { colors } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

import { listTextRuns } from './textRuns';

type Props = { tokens: Token[]; variant?: 'body' | 'sectionTitle' | 'cardTitle' };

/** Larger than the interface's body text, for long reading. */
export const PROSE_STYLE = { fontSize: 17, lineHeight: 27 } as const;

export function MarkdownText({ tokens, variant = 'body' }: Props): ReactElement {
  const isHeading = variant !== 'body';
  const sizeStyle = !isHeading && PROSE_STYLE;

  return (
    <AppText variant={variant} role={isHeading ? 'heading' : undefined} style={sizeStyle}>
      {listTextRuns(tokens).map(({ text, marks, url }, index) => (
        <AppText
          key={index}
          variant={variant}
          color={marks.length > 0 ? 'text' : undefined}
          style={[sizeStyle, marks.map((mark) => styles[mark]), url !== undefined && styles.link]}
          {...(url !== undefined && {
            role: 'link',
            color: 'accentText',
            onPress: () => openLink(url),
          })}
        >
          {text}
        </AppText>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  strong: { fontFamily: fontFamilies.semibold },
  em: { fontFamily: fontFamilies.italic },
  del: { textDecorationLine: 'line-through' },
  codespan: { backgroundColor: colors.neutralFill },
  link: { textDecorationLine: 'underline' },
});
