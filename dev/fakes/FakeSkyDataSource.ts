import type { Coordinates } from '@atiya/core/geography/coordinates';
import type { HourlyConditions } from '@atiya/core/schemas/conditions';
import type { OrbitElements } from '@atiya/core/schemas/orbitElements';

import type { SkyDataSource } from '../../server/src/adapters/skyDataSource';
import { HttpError } from '../../server/src/http/HttpError';
import { createSampleConditions, createSampleOrbit } from './sampleSkyData';

/** Wraps the stored sky data. It can be set to fail, or to return samples where none is stored. */
export class FakeSkyDataSource implements SkyDataSource {
  isFailing = false;
  hasSampleData = false;

  constructor(private readonly storedSource: SkyDataSource) {}

  async getConditions(coordinates: Coordinates, now: Date): Promise<HourlyConditions[]> {
    this.throwIfFailing();
    const rows = await this.storedSource.getConditions(coordinates, now);
    return rows.length === 0 && this.hasSampleData ? createSampleConditions(now) : rows;
  }

  async getOrbitElements(now: Date): Promise<OrbitElements | undefined> {
    this.throwIfFailing();
    const elements = await this.storedSource.getOrbitElements(now);
    return !elements && this.hasSampleData ? createSampleOrbit(now) : elements;
  }

  private throwIfFailing(): void {
    if (this.isFailing) throw new HttpError(503, 'SKY_DATA_FAILURE', 'Sky data is set to fail.');
  }
}
