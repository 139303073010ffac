import assert from 'node:assert/strict';

import { sql } from 'kysely';

import type { Clock } from '../../adapters/clock';
import type { Database } from '../../database/connection';
import type { RegistrationOutcome } from './outcomes';

type Batch = { memberIds: string[]; outcomes: Promise<RegistrationOutcome[]> };

/**
 * Sends the requests for one event that are waiting for a database connection as one statement, in
 * order of arrival. A rush then costs few round trips and commits, and a lone request is not delayed.
 */
export class RegistrationBatcher {
  private readonly pendingBatches = new Map<string, Batch>();

  /** A batch spans several members, so `database` is privileged; the SQL applies the access test. */
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** With `acceptsWaiting`, the member joins the waiting list if the event is full. */
  async createRegistration(
    eventId: string,
    memberId: string,
    acceptsWaiting: boolean,
  ): Promise<RegistrationOutcome> {
    const batch = this.getPendingBatch(eventId, acceptsWaiting);
    const index = batch.memberIds.push(memberId) - 1;
    const outcome = (await batch.outcomes)[index];
    assert(outcome, `create_registrations returned no outcome at index ${index}`);
    return outcome;
  }

  private getPendingBatch(eventId: string, acceptsWaiting: boolean): Batch {
    const key = `${eventId}:${acceptsWaiting}`;
    const pendingBatch = this.pendingBatches.get(key);
    if (pendingBatch !== undefined) return pendingBatch;

    const memberIds: string[] = [];
    const closeBatch = (): void => {
      if (this.pendingBatches.get(key)?.memberIds === memberIds) this.pendingBatches.delete(key);
    };
    const outcomes = this.database
      .connection()
      .execute(async (connection) => {
        closeBatch();
        const { rows } = await sql<{ outcome: RegistrationOutcome }>`
          select create_registrations(
            ${eventId}, ${memberIds}, ${acceptsWaiting}, ${this.clock.getNow()}
          ) as outcome
        `.execute(connection);
        return rows.map((row) => row.outcome);
      })
      // Also closes a batch that never gets a connection.
      .finally(closeBatch);

    const batch = { memberIds, outcomes };
    this.pendingBatches.set(key, batch);
    return batch;
  }
}
