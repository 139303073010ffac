import { type Cursor, encodeCursor, type Page, PAGE_SIZE } from '@atiya/core/schemas/page';
import type { CalendarDate } from '@atiya/core/time/timeZone';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';

type PageOptions<Column, Row> = {
  /** A `timestamptz(3)` column, which an index must hold directly before `idColumn`. */
  timeColumn: Column;
  idColumn: Column;
  direction: 'asc' | 'desc';
  cursor: Cursor | undefined;
  getTime: (row: Row) => string;
};

/** Options of `selectPage` for a table that is listed by its `date` column, latest first. */
export const DATE_PAGE_OPTIONS = {
  timeColumn: 'date',
  idColumn: 'id',
  direction: 'desc',
  // A cursor holds an instant. PostgreSQL drops its time when it reads the value as a date.
  getTime: ({ date }: { date: CalendarDate }): string => `${date}T00:00:00Z`,
} as const;

/** Selects the rows of `query` that follow `cursor`, by keyset pagination. */
export async function selectPage<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  options: PageOptions<StringReference<Schema, Table>, NoInfer<Row>>,
): Promise<Page<Row>> {
  const { timeColumn, idColumn, direction, cursor, getTime } = options;
  const sortKey = sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)})`;
  const remainingQuery = cursor
    ? query.where(sortKey, direction === 'asc' ? '>' : '<', sql`(${cursor.time}, ${cursor.id})`)
    : query;
  const rows = await remainingQuery
    .orderBy(timeColumn, direction)
    .orderBy(idColumn, direction)
    .limit(PAGE_SIZE + 1)
    .execute();

  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem !== undefined && rows.length > PAGE_SIZE;
  return {
    items,
    nextCursor: hasNextPage ? encodeCursor({ time: getTime(lastItem), id: lastItem.id }) : null,
  };
}
