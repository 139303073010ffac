import { randomBytes } from 'node:crypto';

import { DEVELOPMENT_DATABASE_URL } from './databaseUrl';
import { runWithMaintenanceClient } from './maintenanceClient';

export type TemporaryDatabase = { databaseUrl: string; drop(): Promise<void> };

/** Creates an empty database with a non-superuser owner, since a superuser hides policy faults. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `atiya_test_${randomBytes(6).toString('hex')}`;
  const password = randomBytes(16).toString('hex');

  await runWithMaintenanceClient(async (client) => {
    await client.query(`
      do $$ begin
        create role atiya_app nologin;
      exception when duplicate_object or unique_violation then null;
      end $$`);
    await client.query(`create role ${name} login password '${password}' in role atiya_app`);
    await client.query(`grant ${name} to current_user`);
    await client.query(`create database ${name} owner ${name} template template0 encoding 'UTF8'`);
  });

  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.username = name;
  url.password = password;
  url.pathname = `/${name}`;
  return {
    databaseUrl: url.href,
    drop: () =>
      runWithMaintenanceClient(async (client) => {
        await client.query(`drop database ${name} with (force)`);
        await client.query(`drop role ${name}`);
      }),
  };
}
