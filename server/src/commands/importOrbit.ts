import { Command } from 'commander';

export const importOrbitCommand = new Command('import-orbit');
