import { Command } from 'commander';

import { importForecast } from '../modules/conditions/importForecast';
import { readImportFile } from './readImportFile';
import { runWithDatabase } from './runWithDatabase';

export const importForecastCommand = new Command('import-forecast')
  .description('import hourly cloud and seeing; a time with no zone is read as IST')
  .argument('<file>', 'CSV with site (or lat and lng), time, cloud and seeing; - for stdin')
  .action(async (path: string) => {
    const text = await readImportFile(path);
    await runWithDatabase(async (database) => {
      const { rowCount, siteCount, firstHourAt, lastHourAt, skippedRowCount } = await database
        .transaction()
        .execute((transaction) => importForecast(transaction, text, new Date()));
      console.log(
        `Imported ${firstHourAt} to ${lastHourAt} (rows: ${rowCount}, sites: ${siteCount})`,
      );
      if (skippedRowCount > 0) console.log(`Rows skipped as over a day old: ${skippedRowCount}`);
    });
  });
