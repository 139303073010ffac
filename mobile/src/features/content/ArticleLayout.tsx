import type { ContentInput } from '@atiya/core/schemas/content';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { CaptionedImage } from '@/features/images/CaptionedImage';

import { describeArticle } from './articleText';
import { Markdown } from './markdown/Markdown';
import { SourceRow } from './SourceRow';

type Props = {
  eyebrow: string;
  article: ContentInput;
  /** Shown after the sources. */
  children?: ReactNode;
};

/** The reading page, for a saved article and for the editor's preview. */
export function ArticleLayout({ eyebrow, article, children }: Props): ReactElement {
  const { title, summary, body, imageId, imageTitle, imageCredit, sources } = article;

  return (
    <ScreenLayout eyebrow={eyebrow} title={title}>
      {summary ? <AppText style={styles.summary}>{summary}</AppText> : null}
      <View style={styles.readingTime}>
        <Icon name="time-outline" size={15} color="accentText" />
        <AppText variant="secondary" color="accentText" style={styles.readingTimeText}>
          {describeArticle(article)}
        </AppText>
      </View>
      {imageId !== null && (
        <CaptionedImage imageId={imageId} title={imageTitle} credit={imageCredit} />
      )}
      <Divider />
      <Markdown source={body} />
      {sources.length > 0 && (
        <>
          <SectionHeader title="Sources" />
          <RowGroup>
            {sources.map((source, index) => (
              <SourceRow key={index} source={source} />
            ))}
          </RowGroup>
        </>
      )}
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { fontSize: 16, lineHeight: 24 },
  readingTime: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  readingTimeText: { flex: 1 },
});
