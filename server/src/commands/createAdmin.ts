import { Command } from 'commander';

export const createAdminCommand = new Command('create-admin');
