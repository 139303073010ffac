import {
  contentInputSchema,
  type ContentItem,
  type ContentKind,
} from '@atiya/core/schemas/content';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { RowGroup } from '@/components/RowGroup';
import { SECTION_OPTIONS } from '@/features/content/contentSections';
import {
  createEmptyArticleValues,
  toArticleInput,
  toArticleValues,
} from '@/features/content/editor/articleFormValues';
import { PublishingEditorLayout } from '@/features/content/editor/PublishingEditorLayout';
import { usePublishingEditor } from '@/features/content/editor/usePublishingEditor';
import { useArticles } from '@/features/content/useArticles';
import { ImageUploadField } from '@/features/images/ImageUploadField';

const CAPTION_FIELDS = [
  { name: 'imageTitle', label: 'Image caption', nextField: 'imageCredit' },
  { name: 'imageCredit', label: 'Image credit', nextField: 'sources' },
];

type Props = StaticScreenProps<{ kind: ContentKind; article?: ContentItem }>;

export function ContentEditorScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const { kind, article } = route.params;
  const { data: articles = [] } = useArticles();
  const editor = usePublishingEditor({
    resource: 'content',
    itemName: 'article',
    savedItemId: article?.id,
    initialValues: article ? toArticleValues(article) : createEmptyArticleValues(kind),
    schema: contentInputSchema,
    toInput: (values) => toArticleInput(values, articles),
  });

  function openPreview(): void {
    navigation.navigate('ContentPreview', {
      article: toArticleInput(editor.form.values, articles),
    });
  }

  return (
    <PublishingEditorLayout editor={editor}>
      <ChoiceField name="kind" label="Section" options={SECTION_OPTIONS} />
      <TextField name="title" label="Title" nextField="summary" />
      <TextField
        name="summary"
        label="Summary (optional)"
        hint="One sentence, shown in the list and under the title."
        nextField="body"
        multiline
        style={styles.summary}
      />
      <TextField
        name="body"
        label="Text"
        hint="Markdown: ## Heading, **bold**, - list item, [link](https://…). Leave an empty line between paragraphs."
        multiline
        style={styles.body}
      />
      <Button variant="outlined" icon="reader-outline" label="Preview" onPress={openPreview} />
      <ImageUploadField upload={editor.upload} isOptional captionFields={CAPTION_FIELDS} />
      <TextField
        name="sources"
        label="Sources"
        hint="One on each line, as “Description: https://…”. The link is optional."
        autoCorrect={false}
        multiline
      />
      <TextField
        name="position"
        label="Position"
        hint="Lower numbers come first. Leave it empty to put the article last."
        keyboardType="number-pad"
      />
      <RowGroup>
        <SwitchField
          name="public"
          label="Public"
          hint="When off, only verified members can read it."
        />
      </RowGroup>
    </PublishingEditorLayout>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 88 },
  body: { minHeight: 260 },
});
