import type { Instrument } from '@atiya/core/catalog/skyObject';

import { createPersistedStore } from './createPersistedStore';

export const useInstrumentStore = createPersistedStore<{ instrument: Instrument }>('instrument', {
  instrument: 'eye',
});
