import { type ApplicationInput, applicationInputSchema } from '@atiya/core/schemas/application';
import { Command } from 'commander';

import { systemClock } from '../adapters/clock';
import type { Database } from '../database/connection';
import { runWithEmailLock } from '../modules/auth/emailLock';
import { findMemberByEmail, revokeCredentials } from '../modules/auth/sessions';
import { runWithDatabase } from './runWithDatabase';

/** Returns true if the account is verified, and so keeps its name and password. */
function upsertAdmin(database: Database, { email, name }: ApplicationInput): Promise<boolean> {
  return runWithEmailLock(database, email, async (transaction) => {
    const isVerified = (await findMemberByEmail(transaction, email))?.emailVerified ?? false;
    const access = { role: 'admin', status: 'approved' } as const;
    const { id } = await transaction
      .insertInto('members')
      .values({ email, name, ...access, joinedAt: systemClock.getNow().toISOString() })
      .onConflict((conflict) =>
        conflict.column('email').doUpdateSet(isVerified ? access : { ...access, name }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    // An unverified login may be a stranger's.
    if (!isVerified) await revokeCredentials(transaction, id);
    return isVerified;
  });
}

// There is no password argument, which would stay in the shell's history and the process list.
export const createAdminCommand = new Command('create-admin')
  .description('create an admin account, or make an existing account an admin')
  .argument('<email>', "the admin's email address")
  .argument('<name>', "the admin's name; a verified account keeps its own")
  .action(async (email: string, name: string) => {
    const { data: admin, error } = applicationInputSchema.safeParse({ email, name });
    if (error) {
      const problems = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
      throw new Error(`Invalid argument ${problems.join('; ')}`);
    }

    await runWithDatabase(async (database) => {
      const hasPassword = await upsertAdmin(database, admin);
      console.log(`${admin.email} is an admin.`);
      if (!hasPassword) {
        console.log('To set the password, open Profile in the app and choose "Forgot password".');
      }
    });
  });
