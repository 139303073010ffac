import { MAX_APPLICATIONS_PER_DAY } from '@atiya/core/rules/accountLimits';
import {
  type Application,
  type ApplicationDecision,
  type ApplicationInput,
  applicationSchema,
  type ApplicationSearch,
} from '@atiya/core/schemas/application';
import type { Page } from '@atiya/core/schemas/page';
import type { Society } from '@atiya/core/schemas/society';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';
import { HttpError } from '../../http/HttpError';
import { enqueueMail } from '../../jobs/mailQueue';
import { createPersonFilter } from '../members/personFilter';
import { createDecisionMail } from './decisionMail';

export const APPLICATION_COLUMNS = applicationSchema.keyof().options;

export const DECISION_AUDIT_VALUES = {
  decidedBy: sql<string>`get_current_member_id()`,
  decidedAt: sql<string>`get_request_time()`,
};

async function assertWithinApplicationLimit(transaction: Database): Promise<void> {
  const { applicationCount } = await transaction
    .selectNoFrom(sql<number>`count_recent_applications()`.as('applicationCount'))
    .executeTakeFirstOrThrow();
  if (applicationCount >= MAX_APPLICATIONS_PER_DAY) {
    const message = `The society takes at most ${MAX_APPLICATIONS_PER_DAY} applications a day. Try again tomorrow.`;
    throw new HttpError(429, 'DAILY_LIMIT', message);
  }
}

/** Does nothing when the address has a pending or approved application. */
export async function insertApplication(
  transaction: Database,
  input: ApplicationInput,
): Promise<void> {
  await assertWithinApplicationLimit(transaction);
  await transaction
    .insertInto('applications')
    .values(input)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** An approved application is listed only until its sign-up. */
export function listApplications(
  transaction: Database,
  { status, search, cursor }: ApplicationSearch,
): Promise<Page<Application>> {
  const query = transaction
    .selectFrom('applicationDirectory')
    .select(APPLICATION_COLUMNS)
    .where('status', '=', status)
    .where(createPersonFilter(search));
  return selectPage(query, {
    timeColumn: 'createdAt',
    idColumn: 'id',
    direction: status === 'pending' ? 'asc' : 'desc',
    cursor,
    getTime: (application) => application.createdAt,
  });
}

/** Repeating a decision changes nothing and sends no second mail. */
export async function decideApplication(
  transaction: Database,
  applicationId: string,
  decision: ApplicationDecision & { membershipNo?: string },
  society: Society,
): Promise<Application> {
  const application = await transaction
    .selectFrom('applications')
    .select(APPLICATION_COLUMNS)
    .where('id', '=', applicationId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (application.status === decision.status) return application;
  if (application.status !== 'pending') {
    throw new HttpError(
      409,
      'ALREADY_DECIDED',
      `This application was already ${application.status}`,
    );
  }

  const decidedApplication = await transaction
    .updateTable('applications')
    .set({ ...decision, ...DECISION_AUDIT_VALUES })
    .where('id', '=', applicationId)
    .returning(APPLICATION_COLUMNS)
    .executeTakeFirstOrThrow();
  await enqueueMail(transaction, createDecisionMail(decidedApplication, society));
  return decidedApplication;
}

/** The approved application behind an account is deleted only with that account. */
export async function deleteApplication(
  transaction: Database,
  applicationId: string,
): Promise<void> {
  await transaction
    .deleteFrom('applications')
    .where('id', '=', applicationId)
    .where('hasAccount', '=', false)
    .returning('id')
    .executeTakeFirstOrThrow();
}
