import { type AliasedRawBuilder, type RawBuilder, sql } from 'kysely';

type PostTable = 'threads' | 'replies';

export function selectAuthorName(table: PostTable): AliasedRawBuilder<string | null, 'authorName'> {
  return sql<string | null>`(
    select name from member_names where member_names.id = ${sql.table(table)}.member_id
  )`.as('authorName');
}

/** A list omits the posts of blocked members, and hidden posts other than the caller's own. */
export function isListedPost(table: PostTable): RawBuilder<boolean> {
  const post = sql.table(table);
  return sql`(not ${post}.hidden or ${post}.member_id = get_current_member_id()) and not exists (
    select from blocks
    where blocks.member_id = get_current_member_id() and blocked_member_id = ${post}.member_id
  )`;
}
