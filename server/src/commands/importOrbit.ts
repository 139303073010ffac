import { Command } from 'commander';

import { importOrbit } from '../modules/iss/importOrbit';
import { readImportFile } from './readImportFile';
import { runWithDatabase } from './runWithDatabase';

export const importOrbitCommand = new Command('import-orbit')
  .description('import an ISS element set; the newest epoch stays in use')
  .argument('<file>', 'TLE or OMM JSON; - for stdin')
  .action(async (path: string) => {
    const text = await readImportFile(path);
    await runWithDatabase(async (database) => {
      const { importedEpochAt, activeEpochAt } = await importOrbit(database, text, new Date());
      console.log(
        importedEpochAt === activeEpochAt
          ? `Imported the element set with epoch ${importedEpochAt}`
          : `Not imported: epoch ${importedEpochAt} is older than ${activeEpochAt}, which stays in use`,
      );
    });
  });
