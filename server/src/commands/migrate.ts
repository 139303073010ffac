import { Command } from 'commander';

import { runWithDatabase } from './runWithDatabase';

export const migrateCommand = new Command('migrate')
  .description('apply pending database migrations')
  .action(() =>
    runWithDatabase((_database, appliedMigrations) => {
      for (const migration of appliedMigrations) console.log(`Applied ${migration}`);
      console.log('The database is up to date');
    }),
  );
