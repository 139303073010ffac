-- Reports of threads, replies and photos. The third open report hides its target.

-- One row per target. A review resets `open_report_count` and keeps the reports, so that none
-- counts twice. The counter outlives a reporter's account, so a hidden target stays in the queue.
create table reported_posts (
  id uuid primary key default gen_random_uuid(),
  target_type text not null check (target_type in ('thread', 'reply', 'photo')),
  target_id uuid not null,
  open_report_count integer not null default 1,
  reported_at timestamptz(3) not null,
  thread_id uuid unique references threads on delete cascade
    generated always as (case when target_type = 'thread' then target_id end) stored,
  reply_id uuid unique references replies on delete cascade
    generated always as (case when target_type = 'reply' then target_id end) stored,
  photo_id uuid unique references photos on delete cascade
    generated always as (case when target_type = 'photo' then target_id end) stored,
  unique (target_type, target_id)
);

create index reported_posts_page_index on reported_posts (reported_at, id)
  where open_report_count > 0;

create table reports (
  id uuid primary key default gen_random_uuid(),
  target_type text not null,
  target_id uuid not null,
  reporter_id uuid not null references members on delete cascade,
  created_at timestamptz(3) not null default get_request_time(),
  unique (target_type, target_id, reporter_id),
  -- Deferred because count_report inserts the referenced row after a target's first report.
  foreign key (target_type, target_id) references reported_posts (target_type, target_id)
    on delete cascade deferrable initially deferred
);

create index reports_reporter_index on reports (reporter_id);

-- The reportable rows that the caller's row-level policies allow.
create view report_targets with (security_invoker) as
  select 'thread' as target_type, id as target_id, id as thread_id, member_id, title, body, hidden
  from threads where member_id is not null
  union all
  select 'reply', id, thread_id, member_id, null, body, hidden from replies
  union all
  select 'photo', id, null, member_id, title, null, hidden from photos;

create function get_target_table(target_type text) returns text language sql immutable
return case target_type
  when 'thread' then 'threads' when 'reply' then 'replies' when 'photo' then 'photos'
end;

create function count_report() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  hiding_report_count constant integer := 3;
  target_table text := get_target_table(new.target_type);
  report_count integer;
begin
  -- Locks the target before the counter, in the same order as a delete or a review.
  execute format('select from %I where id = $1 for no key update', target_table)
    using new.target_id;

  insert into reported_posts (target_type, target_id, reported_at)
  values (new.target_type, new.target_id, new.created_at)
  on conflict (target_type, target_id) do update
    set open_report_count = reported_posts.open_report_count + 1, reported_at = new.created_at
  returning open_report_count into report_count;

  if report_count >= hiding_report_count then
    execute format('update %I set hidden = true where id = $1', target_table) using new.target_id;
  end if;
  return null;
end $$;

create trigger reports_count after insert on reports
  for each row execute function count_report();

-- The restricted role has no right to unhide a post or to delete another member's.
create function review_reported_post(post reported_posts, decision text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  target_table text := get_target_table(post.target_type);
begin
  if not is_admin() then
    raise insufficient_privilege using message = 'review_reported_post requires an admin';
  end if;
  case decision
    when 'remove' then
      execute format('delete from %I where id = $1', target_table) using post.target_id;
    when 'restore' then
      execute format('update %I set hidden = false where id = $1', target_table)
        using post.target_id;
      update reported_posts set open_report_count = 0 where id = post.id;
  end case;
end $$;

create function delete_tombstone_reports() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from reported_posts where thread_id = new.id;
  return null;
end $$;

create trigger threads_delete_tombstone_reports after update of member_id on threads
  for each row when (new.member_id is null) execute function delete_tombstone_reports();

grant select on report_targets to atiya_app;

alter table reported_posts enable row level security;
grant select on reported_posts to atiya_app;

create policy reported_posts_select on reported_posts for select using ((select is_admin()));

alter table reports enable row level security;
grant select, insert (target_type, target_id, reporter_id) on reports to atiya_app;

create policy reports_select on reports for select using (reporter_id = get_current_member_id());
create policy reports_insert on reports for insert with check (
  reporter_id = get_current_member_id() and (select is_verified_member())
  and reporter_id <> (
    select member_id from report_targets as target
    where target.target_type = reports.target_type and target.target_id = reports.target_id
  )
);
