import { config as loadEnvironmentFile } from 'dotenv';

loadEnvironmentFile({ quiet: true });

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/atiya_dev';
