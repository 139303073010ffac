import type { Member } from '@atiya/core/schemas/member';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { excludeRestrictedWrites } from '../../database/restrictedTransaction';
import { runWithEmailLock } from '../auth/emailLock';
import { deleteRateLimitEntries } from '../auth/rateLimitEntries';
import { mapLastAdminError } from '../members/queries';

/** Foreign keys and triggers remove what refers to the member; this adds what refers to the email. */
export function deleteAccount(database: Database, member: Member, now: Date): Promise<void> {
  const { id, email, emailVerified } = member;

  return runWithEmailLock(database, email, async (transaction) => {
    // The cascade locks threads, challenges and reports in an order that no other writer can match.
    await excludeRestrictedWrites(transaction);
    // The triggers that reassign the member's seats read the request time.
    await sql`select set_config('atiya.request_time', ${now.toISOString()}, true)`.execute(
      transaction,
    );
    const { status } = await transaction
      .deleteFrom('members')
      .where('id', '=', id)
      // The address's owner may have reclaimed the account since this request was authenticated.
      .where('emailVerified', '=', emailVerified)
      .returning('status')
      .executeTakeFirstOrThrow()
      .catch(mapLastAdminError);
    await transaction.deleteFrom('queuedMail').where('recipient', '=', email).execute();

    if (emailVerified) {
      await transaction.deleteFrom('applications').where('email', '=', email).execute();
      await deleteRateLimitEntries(transaction, email, ['password', 'verification', 'reset']);
    } else {
      await transaction
        .updateTable('applications')
        .set({ isSuspended: status === 'suspended' })
        .where('email', '=', email)
        .execute();
    }
  });
}
