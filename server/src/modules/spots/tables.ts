import type { SpotInput } from '@atiya/core/schemas/spot';
import type { Generated } from 'kysely';

export type SpotTables = { spots: SpotInput & { id: Generated<string> } };
