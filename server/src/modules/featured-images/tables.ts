import type { FeaturedImageInput } from '@atiya/core/schemas/featuredImage';
import type { Generated } from 'kysely';

export type FeaturedImageTables = {
  featuredImages: FeaturedImageInput & { id: Generated<string> };
};
