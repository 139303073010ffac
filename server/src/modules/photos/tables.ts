import type { Photo, PhotoDetails } from '@atiya/core/schemas/photo';
import type { Generated } from 'kysely';

export type PhotoTables = {
  photos: PhotoDetails & {
    id: Generated<string>;
    memberId: string;
    storagePath: string;
    status: Generated<Photo['status']>;
    hidden: Generated<boolean>;
    revision: Generated<number>;
    createdAt: Generated<string>;
  };
};
