import type { SkyEventInput } from '@atiya/core/schemas/skyEvent';
import type { Generated } from 'kysely';

export type SkyEventTables = { skyEvents: SkyEventInput & { id: Generated<string> } };
