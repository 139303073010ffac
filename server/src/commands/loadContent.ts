import { Command } from 'commander';

export const loadContentCommand = new Command('load-content');
