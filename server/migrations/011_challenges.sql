-- Monthly observing challenges, and each member's one entry.

create function get_society_month(instant timestamptz) returns text language sql stable
return to_char(instant at time zone 'Asia/Kolkata', 'YYYY-MM');

create table challenges (
  id uuid primary key default gen_random_uuid(),
  month text collate "C" not null unique check (month ~ '^\d{4}-(0[1-9]|1[0-2])$'),
  goal text not null,
  description text not null default '',
  deadline timestamptz(3) not null,
  image_id uuid references images,
  image_credit text not null default '',
  participant_count integer not null default 0,
  entry_count integer not null default 0,
  check (month <= get_society_month(deadline))
);

create index challenges_page_index on challenges (deadline, id);
create index challenges_image_index on challenges (image_id);

alter table challenges enable row level security;
grant select, delete,
  insert (id, month, goal, description, deadline, image_id, image_credit),
  update (month, goal, description, deadline, image_id, image_credit)
  on challenges to atiya_app;

create policy challenges_public on challenges for select
  using (month <= (select get_society_month(get_request_time())));
create policy challenges_admin on challenges using ((select is_admin()));

-- Joining inserts the row, and submitting links a photo or a journal entry. Deleting the linked
-- row clears the link, so the member stays joined and can submit again.
create table challenge_entries (
  id uuid primary key default gen_random_uuid(),
  challenge_id uuid not null references challenges on delete cascade,
  member_id uuid not null references members on delete cascade,
  photo_id uuid references photos on delete set null,
  journal_entry_id uuid references journal_entries on delete set null,
  created_at timestamptz(3) not null default get_request_time(),
  submitted_at timestamptz(3),
  unique (member_id, challenge_id),
  check (num_nonnulls(photo_id, journal_entry_id) = num_nonnulls(submitted_at))
);

create index challenge_entries_page_index on challenge_entries (challenge_id, submitted_at, id);
create index challenge_entries_photo_index on challenge_entries (photo_id);
create index challenge_entries_journal_entry_index on challenge_entries (journal_entry_id);

alter table challenge_entries enable row level security;
grant select, insert (challenge_id, member_id), update (photo_id, journal_entry_id)
  on challenge_entries to atiya_app;

-- A scalar subquery reads one photo per row; for `exists`, the planner can hash the whole gallery.
create policy challenge_entries_public on challenge_entries for select using (
  (select status = 'approved' and not hidden from photos where photos.id = photo_id)
);
create policy challenge_entries_admin on challenge_entries for select using ((select is_admin()));
create policy challenge_entries_owner on challenge_entries
  using (member_id = get_current_member_id() and (select is_verified_member()));
-- `on delete set null` is not subject to policies, and is therefore the only way to clear a link.
create policy challenge_entries_keep_link on challenge_entries as restrictive for update
  using (true) with check (submitted_at is not null);

create function check_challenge_entry() returns trigger language plpgsql as $$
declare
  is_submission boolean := num_nonnulls(new.photo_id, new.journal_entry_id) > 0;
  challenge challenges;
  photo photos;
begin
  if tg_op = 'UPDATE' then
    if not is_submission then
      new.submitted_at := null;
      return new;
    elsif (new.photo_id, new.journal_entry_id)
      is not distinct from (old.photo_id, old.journal_entry_id) then
      return new;
    elsif old.submitted_at is not null then
      raise check_violation using constraint = 'entry_submitted_once';
    end if;
  end if;

  select * into challenge from challenges
  where id = new.challenge_id and month <= get_society_month(get_request_time());
  if not found then
    raise check_violation using constraint = 'entry_challenge_begun';
  elsif get_request_time() >= challenge.deadline then
    raise check_violation using constraint = 'entry_before_deadline';
  end if;

  if new.photo_id is not null then
    select * into photo from photos where id = new.photo_id and member_id = new.member_id;
    if not found or photo.status = 'rejected' or photo.hidden then
      raise check_violation using constraint = 'entry_photo_eligible';
    elsif photo.status = 'pending' then
      raise check_violation using constraint = 'entry_photo_reviewed';
    end if;
  end if;

  if new.journal_entry_id is not null and not exists (
    select from journal_entries where id = new.journal_entry_id and member_id = new.member_id
  ) then
    raise check_violation using constraint = 'entry_journal_entry_eligible';
  end if;

  new.submitted_at := case when is_submission then get_request_time() end;
  return new;
end $$;

create trigger challenge_entries_check before insert or update on challenge_entries
  for each row execute function check_challenge_entry();

-- The fields of `old` are null for an insert, and those of `new` for a delete.
create function count_challenge_entries() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update challenges set
    participant_count = participant_count + num_nonnulls(new.id) - num_nonnulls(old.id),
    entry_count = entry_count + num_nonnulls(new.submitted_at) - num_nonnulls(old.submitted_at)
  where id = coalesce(new.challenge_id, old.challenge_id);
  return null;
end $$;

create trigger challenge_entries_count after insert or update or delete on challenge_entries
  for each row execute function count_challenge_entries();

-- An admin's only access to a journal. It runs with its owner's rights, and omits the location.
create view submitted_journal_entries with (security_barrier) as
select id, observed_at, target, seeing, notes, photo_path
from journal_entries
where exists (select from challenge_entries where journal_entry_id = journal_entries.id)
  and (
    (select is_admin()) or (member_id = get_current_member_id() and (select is_verified_member()))
  );

grant select on submitted_journal_entries to atiya_app;

create or replace view image_references as
select image_id from digests
union all select image_id from featured_images
union all select image_id from content_items
union all select image_id from challenges;

create trigger challenges_delete_unused_images after update of image_id or delete on challenges
  for each row execute function delete_unused_images();
