import { computeDistanceKm, type Coordinates } from '@atiya/core/geography/coordinates';
import type { HourlyConditions } from '@atiya/core/schemas/conditions';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { ConditionsTables } from './tables';

const MAX_DISTANCE_KM = 50;
const MIN_KM_PER_LATITUDE_DEGREE = 111;
const RETENTION_HOURS = 24;

/** Past hours are kept for a day, so that a night in progress is shown whole. */
export function getRetentionStart(now: Date): string {
  return subHours(now, RETENTION_HOURS).toISOString();
}

/** A location whose hours have all ended is ignored, so that it hides no current forecast. */
async function findNearestLocationKey(
  database: Database,
  coordinates: Coordinates,
  now: Date,
): Promise<string | undefined> {
  const marginDegrees = MAX_DISTANCE_KM / MIN_KM_PER_LATITUDE_DEGREE;
  const locations = await database
    .selectFrom('conditions')
    .select(['locationKey', 'lat as latitudeDegrees', 'lng as longitudeDegrees'])
    .distinct()
    // Whole degrees keep the requester's latitude out of PostgreSQL's statement log.
    .where('lat', '>=', Math.floor(coordinates.latitudeDegrees - marginDegrees))
    .where('lat', '<=', Math.ceil(coordinates.latitudeDegrees + marginDegrees))
    .where('hourAt', '>', subHours(now, 1).toISOString())
    .orderBy('locationKey')
    .execute();
  const [nearest] = locations
    .map((location) => ({ ...location, distanceKm: computeDistanceKm(coordinates, location) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearest?.locationKey;
}

export async function listNearestConditions(
  database: Database,
  coordinates: Coordinates,
  now: Date,
): Promise<HourlyConditions[]> {
  const locationKey = await findNearestLocationKey(database, coordinates, now);
  if (locationKey === undefined) return [];
  return database
    .selectFrom('conditions')
    .select(['hourAt', 'cloudPct', 'seeing', 'fetchedAt'])
    .where('locationKey', '=', locationKey)
    .where('hourAt', '>=', getRetentionStart(now))
    .orderBy('hourAt')
    .execute();
}

/** Inserts `rows` in place of the stored hours that they overlap, and deletes expired rows. */
export async function replaceConditions(
  transaction: Database,
  rows: ConditionsTables['conditions'][],
  now: Date,
): Promise<void> {
  // Concurrent writers would not see each other's rows to delete. Reads are not blocked.
  await sql`lock table conditions in share row exclusive mode`.execute(transaction);
  await transaction.deleteFrom('conditions').where('hourAt', '<', getRetentionStart(now)).execute();
  await sql`
    delete from conditions
    using unnest(
      ${rows.map((row) => row.locationKey)}::text[],
      ${rows.map((row) => row.hourAt)}::timestamptz[]
    ) as replacement (location_key, hour_at)
    where conditions.location_key = replacement.location_key
      and conditions.hour_at > replacement.hour_at - interval '1 hour'
      and conditions.hour_at < replacement.hour_at + interval '1 hour'
  `.execute(transaction);
  await transaction.insertInto('conditions').values(rows).execute();
}
