import type { ContentInput, ContentItem } from '@atiya/core/schemas/content';

const WORDS_PER_MINUTE = 200;

/** "3 min read", or "3 min read · Members only" */
export function describeArticle(article: ContentInput): string {
  const minuteCount = Math.max(Math.round(article.body.split(/\s+/).length / WORDS_PER_MINUTE), 1);
  return `${minuteCount} min read${article.public ? '' : ' · Members only'}`;
}

/** Phone keyboards type curly apostrophes by default. */
function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(/[‘’]/g, "'");
}

/** Returns the articles that contain every word of `searchText`, title matches first. */
export function searchArticles(articles: ContentItem[], searchText: string): ContentItem[] {
  const words = normalizeSearchText(searchText).split(/\s+/);

  function containsEveryWord(text: string): boolean {
    const normalizedText = normalizeSearchText(text);
    return words.every((word) => normalizedText.includes(word));
  }

  const titleMatches = articles.filter(({ title }) => containsEveryWord(title));
  const textMatches = articles.filter(({ title, summary, body }) =>
    containsEveryWord(`${title} ${summary} ${body}`),
  );
  return [...new Set([...titleMatches, ...textMatches])];
}
