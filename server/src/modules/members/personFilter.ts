import { type Expression, sql } from 'kysely';

/** Matches `search` literally, anywhere in the three columns that members and applications share. */
export function createPersonFilter(search: string): Expression<boolean> {
  if (search === '') return sql.lit(true);
  const pattern = `%${search.replace(/[\\%_]/g, '\\$&')}%`;
  return sql`(name ilike ${pattern} or email ilike ${pattern} or membership_no ilike ${pattern})`;
}
