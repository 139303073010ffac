import type { ContentInput } from '@atiya/core/schemas/content';
import type { Generated } from 'kysely';

export type ContentTables = {
  contentItems: ContentInput & { id: Generated<string> };
  loadedContent: { key: string };
};
