import { randomInt } from 'node:crypto';

import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MAX_CODE_ATTEMPTS,
  MAX_CODES_PER_DAY,
  RESEND_INTERVAL_SECONDS,
} from '@atiya/core/rules/accountLimits';
import type { Member } from '@atiya/core/schemas/member';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subHours } from 'date-fns/subHours';

import type { Mail } from '../../adapters/mailer';
import type { Database } from '../../database/connection';
import { createFieldError, HttpError } from '../../http/HttpError';
import { enqueueMail } from '../../jobs/mailQueue';
import { addRateLimitEntry, listRateLimitEntries } from './rateLimitEntries';
import { hashToken } from './sessions';
import type { CodePurpose } from './tables';

type CodeContext = { member: Pick<Member, 'id' | 'email'>; purpose: CodePurpose; now: Date };

const MAIL_TEXTS = {
  verification: {
    subject: 'Verify your email for Atiya',
    advice:
      'If you did not sign up, give this code to nobody. Choose "Forgot password" in the app to take the account back.',
  },
  reset: {
    subject: 'Reset your Atiya password',
    advice: 'If you did not ask for it, ignore this email. Your password has not changed.',
  },
} as const;

function createCodeMail({ member, purpose }: CodeContext, code: string): Mail {
  const { subject, advice } = MAIL_TEXTS[purpose];
  return {
    recipient: member.email,
    subject,
    body: `Your code is ${code}\n\nEnter it in the Atiya app within ${CODE_LIFETIME_MINUTES} minutes.\n\n${advice}`,
  };
}

function hashCode({ member }: CodeContext, code: string): string {
  return hashToken(`${member.id}:${code}`);
}

async function findLimitError(
  transaction: Database,
  { member, purpose, now }: CodeContext,
): Promise<HttpError | null> {
  const sentCodes = await listRateLimitEntries(
    transaction,
    member.email,
    ['verification', 'reset'],
    subHours(now, 24),
  );
  if (sentCodes.length >= MAX_CODES_PER_DAY) {
    const message = `An address gets at most ${MAX_CODES_PER_DAY} codes a day. Try again tomorrow.`;
    return new HttpError(429, 'DAILY_CODE_LIMIT', message);
  }
  const latestCode = sentCodes.find(({ kind }) => kind === purpose);
  if (latestCode && differenceInSeconds(now, latestCode.createdAt) < RESEND_INTERVAL_SECONDS) {
    const message = `You can ask for a new code once every ${RESEND_INTERVAL_SECONDS} seconds`;
    return new HttpError(429, 'RESEND_TOO_SOON', message);
  }
  return null;
}

/**
 * Replaces the member's code and queues its mail. Past a limit it changes nothing and returns the
 * refusal, which the caller may throw. `transaction` must hold the email lock.
 */
export async function issueCode(
  transaction: Database,
  context: CodeContext,
): Promise<HttpError | null> {
  const limitError = await findLimitError(transaction, context);
  if (limitError !== null) return limitError;

  const { member, purpose, now } = context;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    codeHash: hashCode(context, code),
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES).toISOString(),
    attemptCount: 0,
  };
  await transaction
    .insertInto('emailCodes')
    .values({ memberId: member.id, purpose, ...values })
    .onConflict((conflict) => conflict.columns(['memberId', 'purpose']).doUpdateSet(values))
    .execute();
  await addRateLimitEntry(transaction, member.email, purpose, now);
  await enqueueMail(transaction, createCodeMail(context, code));
  return null;
}

/** Deletes a correct code. A wrong attempt is counted only if `transaction` then commits. */
export async function consumeCode(
  transaction: Database,
  context: CodeContext,
  code: string,
): Promise<boolean> {
  const key = { memberId: context.member.id, purpose: context.purpose };
  const activeCode = await transaction
    .updateTable('emailCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where((builder) => builder.and(key))
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .where('expiresAt', '>', context.now.toISOString())
    .returning('codeHash')
    .executeTakeFirst();
  if (activeCode?.codeHash !== hashCode(context, code)) return false;

  await transaction
    .deleteFrom('emailCodes')
    .where((builder) => builder.and(key))
    .execute();
  return true;
}

/** One message for every cause, so that a reset attempt reveals no account. */
export function createWrongCodeError(): HttpError {
  return createFieldError(
    'code',
    'That code is wrong or has expired. Check it, or ask for a new one.',
  );
}
