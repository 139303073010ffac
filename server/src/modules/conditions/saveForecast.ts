import { roundCoordinates } from '@atiya/core/geography/coordinates';
import { hasHourEnded } from '@atiya/core/rules/conditions';
import type { ForecastHour, SavedForecast } from '@atiya/core/schemas/conditions';
import { formatInstant } from '@atiya/core/time/formatting';
import { millisecondsInDay } from 'date-fns/constants';

import type { Database } from '../../database/connection';
import { createFieldError } from '../../http/HttpError';
import { getRetentionStart, replaceConditions } from './queries';
import type { ForecastLocation } from './tables';

/** `rowNumber` counts from 1, in the file or in the request's `hours`. */
export type ForecastRow = ForecastHour & { lat: number; lng: number; rowNumber: number };

type NormalizedRow = ForecastRow & ForecastLocation;

/** A refusal is reported on the request field `errorField`. */
type SaveOptions = { now: Date; errorField: string };

const MAX_LEAD_DAYS = 16;

function normalizeRow(row: ForecastRow): NormalizedRow {
  const { latitudeDegrees: lat, longitudeDegrees: lng } = roundCoordinates({
    latitudeDegrees: row.lat,
    longitudeDegrees: row.lng,
  });
  const hourAt = new Date(row.hourAt).toISOString();
  return { ...row, lat, lng, locationKey: `${lat},${lng}`, hourAt };
}

function describeTime({ hourAt }: ForecastHour): string {
  return `${formatInstant(hourAt, 'dateTime', 'society')} IST`;
}

function isSameForecast(first: ForecastHour, second: ForecastHour): boolean {
  return (
    first.hourAt === second.hourAt &&
    first.cloudPct === second.cloudPct &&
    first.seeing === second.seeing
  );
}

/** `rows` must be in time order. Rows of one site that overlap and differ are refused. */
function removeDuplicateRows(rows: NormalizedRow[], errorField: string): NormalizedRow[] {
  const previousRows = new Map<string, NormalizedRow>();
  return rows.filter((row) => {
    const previousRow = previousRows.get(row.locationKey);
    previousRows.set(row.locationKey, row);
    if (!previousRow || hasHourEnded(previousRow.hourAt, new Date(row.hourAt))) return true;
    if (isSameForecast(previousRow, row)) return false;
    throw createFieldError(
      errorField,
      `Row ${row.rowNumber}: Row ${previousRow.rowNumber} already covers ${describeTime(row)} at this site. Keep one row for each hour.`,
    );
  });
}

/** Saves all of `inputRows` but those past retention, or throws and saves none. */
export async function saveForecast(
  transaction: Database,
  inputRows: ForecastRow[],
  { now, errorField }: SaveOptions,
): Promise<SavedForecast> {
  const sortedRows = inputRows
    .map(normalizeRow)
    .sort((first, second) => Date.parse(first.hourAt) - Date.parse(second.hourAt));
  const rows = removeDuplicateRows(sortedRows, errorField);
  const retentionStart = getRetentionStart(now);
  const retainedRows = rows.filter(({ hourAt }) => hourAt >= retentionStart);

  const [firstRow] = retainedRows;
  const lastRow = rows.at(-1);
  if (!lastRow) throw createFieldError(errorField, 'The forecast has no rows.');
  const lastRowSubject = `Row ${lastRow.rowNumber}: The last hour, ${describeTime(lastRow)},`;
  if (!firstRow || hasHourEnded(lastRow.hourAt, now)) {
    throw createFieldError(errorField, `${lastRowSubject} has already passed.`);
  }
  if (Date.parse(lastRow.hourAt) - now.getTime() > MAX_LEAD_DAYS * millisecondsInDay) {
    throw createFieldError(
      errorField,
      `${lastRowSubject} is more than ${MAX_LEAD_DAYS} days ahead.`,
    );
  }

  const fetchedAt = now.toISOString();
  const storedRows = retainedRows.map(({ rowNumber, ...row }) => ({ ...row, fetchedAt }));
  await replaceConditions(transaction, storedRows, now);
  return {
    siteCount: new Set(retainedRows.map((row) => row.locationKey)).size,
    rowCount: retainedRows.length,
    skippedRowCount: rows.length - retainedRows.length,
    firstHourAt: firstRow.hourAt,
    lastHourAt: lastRow.hourAt,
  };
}
