import type { Application } from '@atiya/core/schemas/application';
import type { MemberImport, MemberImportRow } from '@atiya/core/schemas/memberImport';
import type { Society } from '@atiya/core/schemas/society';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { APPLICATION_COLUMNS, decideApplication, DECISION_AUDIT_VALUES } from './queries';
import { readMemberList } from './readMemberList';

function listAllApplications(
  transaction: Database,
  status: Application['status'],
): Promise<Application[]> {
  return transaction
    .selectFrom('applications')
    .select(APPLICATION_COLUMNS)
    .where('status', '=', status)
    .execute();
}

/** Only a person who applied and is waiting for the decision is emailed. */
async function approveRows(
  transaction: Database,
  rows: MemberImportRow[],
  society: Society,
): Promise<void> {
  const pendingApplications = await listAllApplications(transaction, 'pending');
  const pendingIds = new Map(pendingApplications.map(({ email, id }) => [email, id]));

  const newApplications = [];
  for (const { name, email, membershipNo } of rows) {
    const decision = { status: 'approved', membershipNo: membershipNo ?? undefined } as const;
    const pendingId = pendingIds.get(email);
    if (pendingId) await decideApplication(transaction, pendingId, decision, society);
    else newApplications.push({ name, email, ...decision, ...DECISION_AUDIT_VALUES });
  }
  if (newApplications.length > 0) {
    await transaction.insertInto('applications').values(newApplications).execute();
  }
}

export async function previewMemberImport(
  transaction: Database,
  text: string,
): Promise<MemberImport> {
  return { rows: readMemberList(text, await listAllApplications(transaction, 'approved')) };
}

export async function importMembers(
  transaction: Database,
  text: string,
  society: Society,
): Promise<MemberImport> {
  // No application may be added or decided between the classification and the inserts.
  await sql`lock table applications in exclusive mode`.execute(transaction);
  const { rows } = await previewMemberImport(transaction, text);
  const newRows = rows.filter(({ outcome }) => outcome === 'new');

  // Numbered rows go first, so that an assigned number follows every number in the file.
  const numberedRows = newRows.filter(({ membershipNo }) => membershipNo !== null);
  const unnumberedRows = newRows.filter(({ membershipNo }) => membershipNo === null);
  await approveRows(transaction, numberedRows, society);
  await approveRows(transaction, unnumberedRows, society);
  return { rows };
}
