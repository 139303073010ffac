import { Command } from 'commander';

import { createAdminCommand } from './commands/createAdmin';
import { importForecastCommand } from './commands/importForecast';
import { importOrbitCommand } from './commands/importOrbit';
import { loadContentCommand } from './commands/loadContent';
import { migrateCommand } from './commands/migrate';
import { exitWithError } from './exitWithError';

await new Command('atiya')
  .addCommand(migrateCommand)
  .addCommand(createAdminCommand)
  .addCommand(importForecastCommand)
  .addCommand(importOrbitCommand)
  .addCommand(loadContentCommand)
  .parseAsync()
  .catch(exitWithError);
