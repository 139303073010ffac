import type { OrbitElements } from '@atiya/core/schemas/orbitElements';

import { createPersistedStore } from './createPersistedStore';

/** Kept apart from the query cache, so that a position poll does not re-render the passes. */
export const useOrbitStore = createPersistedStore<{ elements: OrbitElements | null }>('orbit', {
  elements: null,
});
