-- Threads, replies, blocks between members, and the counter behind the posting rate limit.

-- A thread with no member is a tombstone: its author deleted it, and it holds others' replies.
create table threads (
  id uuid primary key default gen_random_uuid(),
  member_id uuid references members on delete cascade,
  title text not null,
  body text not null,
  hidden boolean not null default false,
  reply_count integer not null default 0,
  created_at timestamptz(3) not null default get_request_time(),
  edited_at timestamptz(3),
  last_activity_at timestamptz(3) not null default get_request_time(),
  check (member_id is not null or (title = '' and body = ''))
);

create index threads_page_index on threads (last_activity_at, id);
create index threads_member_index on threads (member_id);

create table replies (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references threads on delete cascade,
  member_id uuid not null references members on delete cascade,
  body text not null,
  hidden boolean not null default false,
  created_at timestamptz(3) not null default get_request_time(),
  edited_at timestamptz(3)
);

create index replies_page_index on replies (thread_id, created_at, id);
create index replies_member_index on replies (member_id);

create table blocks (
  member_id uuid not null references members on delete cascade,
  blocked_member_id uuid not null references members on delete cascade,
  created_at timestamptz(3) not null default get_request_time(),
  primary key (member_id, blocked_member_id),
  constraint blocks_other_member check (member_id <> blocked_member_id)
);

create index blocks_blocked_member_index on blocks (blocked_member_id);

-- Separate from the posts, so that deleting a post does not reset the limit.
create table post_rate_windows (
  member_id uuid primary key references members on delete cascade,
  started_at timestamptz(3) not null default get_request_time(),
  post_count integer not null default 1
);

create function set_post_edited_at() returns trigger language plpgsql as $$
begin
  new.edited_at := get_request_time();
  return new;
end $$;

create trigger threads_set_edited_at before update of title, body on threads for each row
  when (new.member_id is not null and (old.title, old.body) <> (new.title, new.body))
  execute function set_post_edited_at();

create trigger replies_set_edited_at before update of body on replies for each row
  when (old.body <> new.body) execute function set_post_edited_at();

-- Also runs for the cascade from `members`. Returning null cancels the delete.
create function replace_thread_with_tombstone() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if not exists (
    select from replies where thread_id = old.id and member_id is distinct from old.member_id
  ) then
    return old;
  end if;
  update threads set member_id = null, title = '', body = '', hidden = false, edited_at = null
  where id = old.id;
  return null;
end $$;

create trigger threads_replace_with_tombstone before delete on threads
  for each row execute function replace_thread_with_tombstone();

-- `reply_count` excludes hidden replies. A tombstone is deleted with its last reply.
create function update_thread_activity() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update threads
  set reply_count = reply_count + (new.hidden is false)::integer - (old.hidden is false)::integer,
    last_activity_at = greatest(last_activity_at, new.created_at)
  where id = coalesce(new.thread_id, old.thread_id);

  if tg_op = 'DELETE' then
    delete from threads
    where id = old.thread_id and member_id is null
      and not exists (select from replies where thread_id = old.thread_id);
  end if;
  return null;
end $$;

create trigger replies_update_thread after insert or delete or update of hidden on replies
  for each row execute function update_thread_activity();

alter table threads enable row level security;
grant select, insert (id, member_id, title, body), update (title, body), delete
  on threads to atiya_app;

-- An author can read their own posts in any access state, for the data export.
create policy threads_select on threads for select using (
  member_id = get_current_member_id()
  or (not hidden and (select is_verified_member()))
  or (select is_admin())
);
create policy threads_insert on threads for insert
  with check (member_id = get_current_member_id() and (select is_verified_member()));
create policy threads_update on threads for update
  using (member_id = get_current_member_id() and (select is_verified_member()));
create policy threads_delete on threads for delete
  using (member_id = get_current_member_id() and (select is_verified_member()));

alter table replies enable row level security;
grant select, insert (id, thread_id, member_id, body), update (body), delete
  on replies to atiya_app;

-- The scalar subqueries on `threads` are subject to threads_select, and are null for a thread
-- that the member cannot read.
create policy replies_select on replies for select using (
  member_id = get_current_member_id()
  or (
    not hidden and (select is_verified_member())
    and (select true from threads where threads.id = thread_id)
  )
  or (select is_admin())
);
create policy replies_insert on replies for insert with check (
  member_id = get_current_member_id() and (select is_verified_member())
  and (select not threads.hidden from threads where threads.id = thread_id)
);
create policy replies_update on replies for update
  using (member_id = get_current_member_id() and (select is_verified_member()));
create policy replies_delete on replies for delete
  using (member_id = get_current_member_id() and (select is_verified_member()));

alter table blocks enable row level security;
grant select, insert (member_id, blocked_member_id), delete on blocks to atiya_app;

create policy blocks_select on blocks for select using (member_id = get_current_member_id());
create policy blocks_write on blocks
  using (member_id = get_current_member_id() and (select is_verified_member()));

alter table post_rate_windows enable row level security;
grant select, insert (member_id), update (started_at, post_count) on post_rate_windows to atiya_app;

create policy post_rate_windows_owner on post_rate_windows
  using (member_id = get_current_member_id() and (select is_verified_member()));
