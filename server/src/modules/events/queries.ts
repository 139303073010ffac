import { eventSchema, type EventType, type SocietyEvent } from '@atiya/core/schemas/event';
import type { Cursor, Page } from '@atiya/core/schemas/page';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';
import type { Tables } from '../../database/tables';

const PUBLIC_COLUMNS = eventSchema.keyof().options;

/** With these aliases, the most frequent read needs no copy of each row under camelCase keys. */
const ALIASED_PUBLIC_COLUMNS = sql.raw(
  PUBLIC_COLUMNS.map((key) => `${key.replace(/[A-Z]/g, '_$&').toLowerCase()} as "${key}"`).join(),
);

/** An admin's token would otherwise add the drafts to a public response. */
function selectPublishedEvents(
  database: Database,
): SelectQueryBuilder<Tables, 'events', SocietyEvent> {
  return database.selectFrom('events').select(PUBLIC_COLUMNS).where('published', '=', true);
}

/** The SQL function runs as the restricted role, whatever the role of `database`. */
export async function listCurrentEvents(database: Database, now: Date): Promise<SocietyEvent[]> {
  const query = sql<SocietyEvent>`
    select ${ALIASED_PUBLIC_COLUMNS} from list_current_events(${now.toISOString()})`;
  return (await query.execute(database.withoutPlugins())).rows;
}

export function listPastEvents(
  database: Database,
  { type, cursor }: { type?: EventType; cursor?: Cursor },
  now: Date,
): Promise<Page<SocietyEvent>> {
  const pastEvents = selectPublishedEvents(database).where('endsAt', '<', now.toISOString());
  return selectPage(type ? pastEvents.where('type', '=', type) : pastEvents, {
    timeColumn: 'endsAt',
    idColumn: 'id',
    direction: 'desc',
    cursor,
    getTime: (event) => event.endsAt,
  });
}

export function getPublishedEvent(database: Database, eventId: string): Promise<SocietyEvent> {
  return selectPublishedEvents(database).where('id', '=', eventId).executeTakeFirstOrThrow();
}
