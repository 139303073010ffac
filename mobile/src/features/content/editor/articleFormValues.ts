import type { ContentInput, ContentItem, ContentKind } from '@atiya/core/schemas/content';

const POSITION_STEP = 10;

/** `sources` holds one source on each line. */
type ArticleFormValues = Omit<ContentInput, 'sources' | 'position'> & {
  sources: string;
  position: string;
};

export function createEmptyArticleValues(kind: ContentKind): ArticleFormValues {
  return {
    kind,
    title: '',
    summary: '',
    body: '',
    imageId: null,
    imageTitle: '',
    imageCredit: '',
    sources: '',
    public: true,
    position: '',
  };
}

export function toArticleValues(article: ContentItem): ArticleFormValues {
  return { ...article, sources: article.sources.join('\n'), position: String(article.position) };
}

/** An empty position puts the article after every one of `articles` in its section. */
export function toArticleInput(values: ArticleFormValues, articles: ContentItem[]): ContentInput {
  const positions = articles
    .filter(({ kind }) => kind === values.kind)
    .map(({ position }) => position);
  return {
    ...values,
    sources: values.sources
      .split('\n')
      .map((line) => line.trim())
      .filter(Boolean),
    position:
      values.position.trim() === ''
        ? Math.max(0, ...positions) + POSITION_STEP
        : Number(values.position),
  };
}
