import type { DigestInput } from '@atiya/core/schemas/digest';
import type { Generated } from 'kysely';

export type DigestTables = { digests: DigestInput & { id: Generated<string> } };
