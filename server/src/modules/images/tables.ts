import type { Generated } from 'kysely';

export type ImageTables = {
  images: { id: Generated<string>; storagePath: string; createdAt: Generated<string> };
};
