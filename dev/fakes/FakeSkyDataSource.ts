import type { SkyDataSource } from '../../server/src/adapters/skyDataSource';

/** Wraps the stored sky data. It can be set to fail, or to return samples where none is stored. */
export class FakeSkyDataSource implements SkyDataSource {
  isFailing = false;
  hasSampleData = false;
  database: SkyDataSource['database'];

  constructor(storedSource: SkyDataSource) {
    this.database = storedSource.database;
  }
}
