import { Command } from 'commander';

export const importForecastCommand = new Command('import-forecast');
