import { IMPHAL } from '@atiya/core/geography/coordinates';
import type { SavedForecast } from '@atiya/core/schemas/conditions';

import type { Database } from '../../database/connection';
import { parseForecastCsv } from './parseForecastCsv';
import { saveForecast } from './saveForecast';

const IMPHAL_SITE = { name: 'Imphal', lat: IMPHAL.latitudeDegrees, lng: IMPHAL.longitudeDegrees };

export async function importForecast(
  transaction: Database,
  csvText: string,
  now: Date,
): Promise<SavedForecast> {
  const spots = await transaction.selectFrom('spots').select(['name', 'lat', 'lng']).execute();
  const rows = parseForecastCsv(csvText, [IMPHAL_SITE, ...spots], now);
  return saveForecast(transaction, rows, { now, errorField: 'text' });
}
