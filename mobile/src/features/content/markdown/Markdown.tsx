import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { RowGroup } from '@/components/RowGroup';
import { colors, spacing } from '@/theme/tokens';

import { MarkdownText, PROSE_STYLE } from './MarkdownText';

type Props = { source: string };

function renderBlocks(tokens: Token[]): ReactElement[] {
  return tokens.map((token, index) => <Block key={index} token={token as MarkedToken} />);
}

function renderList({ items, ordered, start }: Tokens.List): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.row}>
          <AppText color="accent" style={[PROSE_STYLE, styles.marker]}>
            {ordered ? `${Number(start) + index}.` : '•'}
          </AppText>
          <View style={styles.cell}>{renderBlocks(item.tokens)}</View>
        </View>
      ))}
    </View>
  );
}

function renderTable({ header, rows }: Tokens.Table): ReactElement {
  return (
    <RowGroup>
      {[header, ...rows].map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, styles.tableRow]}>
          {cells.map((cell, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <MarkdownText tokens={cell.tokens} variant={cell.header ? 'cardTitle' : 'body'} />
            </View>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

function Block({ token }: { token: MarkedToken }): ReactElement | null {
  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'heading':
      return (
        <View style={styles.heading}>
          <MarkdownText
            tokens={token.tokens}
            variant={token.depth <= 2 ? 'sectionTitle' : 'cardTitle'}
          />
        </View>
      );
    case 'paragraph':
    case 'text':
      return <MarkdownText tokens={token.tokens ?? [token]} />;
    case 'list':
      return renderList(token);
    case 'table':
      return renderTable(token);
    case 'blockquote':
      return <View style={styles.quote}>{renderBlocks(token.tokens)}</View>;
    case 'code':
      return (
        <Card>
          <AppText>{token.text}</AppText>
        </Card>
      );
    case 'hr':
      return <Divider />;
    default:
      return <AppText style={PROSE_STYLE}>{token.raw.trim()}</AppText>;
  }
}

/** Renders Markdown as native views. HTML in `source` is shown as text. */
export const Markdown = memo(function Markdown({ source }: Props): ReactElement {
  return <View style={styles.document}>{renderBlocks(lexer(source))}</View>;
});

const styles = StyleSheet.create({
  document: { gap: spacing.card },
  heading: { marginTop: spacing.medium, marginBottom: -spacing.small },
  list: { gap: spacing.small },
  row: { flexDirection: 'row', gap: spacing.small },
  marker: { minWidth: 18, textAlign: 'center' },
  cell: { flex: 1, gap: spacing.small },
  tableRow: { paddingVertical: spacing.small },
  quote: {
    gap: spacing.medium,
    paddingLeft: spacing.card,
    borderLeftWidth: 2,
    borderLeftColor: colors.accent,
  },
});
