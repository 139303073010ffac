import type { MarkedToken, Token } from 'marked';

import { getWebHost } from '../links';

type TextFormat = { marks: ('strong' | 'em' | 'del' | 'codespan')[]; url?: string };

type TextRun = TextFormat & { text: string };

/** Flattens inline tokens to runs of uniformly formatted text. */
export function listTextRuns(tokens: Token[], format: TextFormat = { marks: [] }): TextRun[] {
  // The lexer has no extensions, so every token is a built-in one.
  return (tokens as MarkedToken[]).flatMap((token) => {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        return listTextRuns(token.tokens, { ...format, marks: [...format.marks, token.type] });
      // An inline image becomes a link: loading it would contact a third party without a tap.
      case 'image':
      case 'link':
        return listTextRuns(token.tokens, {
          ...format,
          url: getWebHost(token.href) ? token.href : undefined,
        });
      case 'codespan':
        return { ...format, marks: [...format.marks, token.type], text: token.text };
      case 'text':
      case 'escape':
        return { ...format, text: token.text.replace(/\n/g, ' ') };
      case 'br':
        return { ...format, text: '\n' };
      default:
        return { ...format, text: token.raw };
    }
  });
}
