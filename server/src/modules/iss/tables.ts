import type { OrbitElements } from '@atiya/core/schemas/orbitElements';
import type { Generated } from 'kysely';

export type IssTables = { issOrbit: OrbitElements & { isSingleton: Generated<boolean> } };
