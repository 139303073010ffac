import type { Coordinates } from '@atiya/core/geography/coordinates';
import type { HourlyConditions } from '@atiya/core/schemas/conditions';
import type { OrbitElements } from '@atiya/core/schemas/orbitElements';

import type { Database } from '../database/connection';
import { runRestrictedTransaction } from '../database/restrictedTransaction';
import { listNearestConditions } from '../modules/conditions/queries';
import { findOrbitElements } from '../modules/iss/queries';

export type SkyDataSource = {
  /** The hours of the nearest forecast site within 50 km, in time order; empty without one. */
  getConditions(coordinates: Coordinates, now: Date): Promise<HourlyConditions[]>;
  /** The ISS element set with the newest epoch, which may have expired. */
  getOrbitElements(now: Date): Promise<OrbitElements | undefined>;
};

/** Reads as a guest: sky data is the same for every caller. */
export function createDatabaseSkyDataSource(database: Database): SkyDataSource {
  return {
    getConditions: (coordinates, now) =>
      runRestrictedTransaction(database, { memberId: null, now, isReadOnly: true }, (transaction) =>
        listNearestConditions(transaction, coordinates, now),
      ),
    getOrbitElements: (now) =>
      runRestrictedTransaction(
        database,
        { memberId: null, now, isReadOnly: true },
        findOrbitElements,
      ),
  };
}
