import type { ForecastInput, SavedForecast } from '@atiya/core/schemas/conditions';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { memberClient } from '@/services/apiClients';

import { CONDITIONS_QUERY_KEY } from './useConditions';

export function useForecastSave(): ApiMutation<ForecastInput, SavedForecast> {
  return useApiMutation(
    async (forecast) => (await memberClient.put<SavedForecast>('/admin/conditions', forecast)).data,
    [CONDITIONS_QUERY_KEY],
  );
}

export function useForecastImport(): ApiMutation<{ text: string }, SavedForecast> {
  return useApiMutation(
    async (file) => (await memberClient.post<SavedForecast>('/admin/conditions/import', file)).data,
    [CONDITIONS_QUERY_KEY],
  );
}
