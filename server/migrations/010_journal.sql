-- The observing journal. No policy admits an admin: an entry is its owner's alone.

create table journal_entries (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members on delete cascade,
  observed_at timestamptz(3) not null,
  location_name text not null default '',
  target text not null,
  seeing smallint not null check (seeing between 1 and 5),
  notes text not null default '',
  photo_path text,
  created_at timestamptz(3) not null default get_request_time()
);

create index journal_entries_page_index on journal_entries (member_id, observed_at, id);
create index journal_entries_daily_limit_index on journal_entries (member_id, created_at);

alter table journal_entries enable row level security;
grant select, delete,
  insert (id, member_id, observed_at, location_name, target, seeing, notes),
  update (observed_at, location_name, target, seeing, notes, photo_path)
  on journal_entries to atiya_app;

create policy journal_entries_owner on journal_entries
  using (member_id = get_current_member_id() and (select is_verified_member()));

create trigger journal_entries_delete_image after update of photo_path or delete on journal_entries
  for each row execute function add_delete_image_job('photo_path');
