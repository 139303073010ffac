-- Credentials, membership applications, and the changes that members and admins make to members.

-- The restricted role has no grant on the next three tables.
create table passwords (
  member_id uuid primary key references members on delete cascade,
  password_hash text not null
);

create table email_codes (
  member_id uuid not null references members on delete cascade,
  purpose text not null check (purpose in ('verification', 'reset')),
  code_hash text not null,
  expires_at timestamptz(3) not null,
  attempt_count integer not null,
  primary key (member_id, purpose)
);

-- Keyed by address, not by member: deleting an unverified account must not reset its limits.
create table rate_limit_entries (
  id bigint primary key generated always as identity,
  email_hash text not null,
  kind text not null check (kind in ('password', 'verification', 'reset')),
  created_at timestamptz(3) not null
);

create index rate_limit_entries_email_index on rate_limit_entries (email_hash, created_at);
create index rate_limit_entries_expiry_index on rate_limit_entries (created_at);

alter table passwords enable row level security;
alter table email_codes enable row level security;
alter table rate_limit_entries enable row level security;

create table applications (
  id uuid primary key default gen_random_uuid(),
  email text not null check (email = lower(email)),
  name text not null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  membership_no text unique,
  -- Carries a suspension from a deleted unverified account to the next sign-up.
  is_suspended boolean not null default false,
  -- True only for an approved application. Stored, so that an index can skip these rows.
  has_account boolean not null default false,
  created_at timestamptz(3) not null default get_request_time(),
  decided_by uuid references members on delete set null,
  decided_at timestamptz(3)
);

-- A rejected applicant may apply again.
create unique index applications_open_email_index on applications (email) where status <> 'rejected';
create index applications_email_index on applications (email);
create index applications_page_index on applications (status, created_at, id) where not has_account;
create index applications_decider_index on applications (decided_by);

alter table applications enable row level security;
grant select, delete,
  insert (email, name, status, membership_no, decided_by, decided_at),
  update (status, membership_no, decided_by, decided_at)
  on applications to atiya_app;

create policy applications_admin on applications using ((select is_admin()));
create policy applications_apply on applications for insert
  with check (status = 'pending' and membership_no is null and decided_by is null);

-- A guest may read this count and none of the rows.
create function count_recent_applications() returns bigint
language sql stable security definer set search_path = public, pg_temp
return (
  select count(*) from applications
  where status = 'pending' and not has_account and created_at > get_request_time() - interval '24 hours'
);

create function update_application_account() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update applications set has_account = (tg_op = 'INSERT')
  where email = coalesce(new.email, old.email) and status = 'approved';
  return null;
end $$;

create trigger members_update_application after insert or delete on members
  for each row execute function update_application_account();

-- A sequence, so that a deleted member's number is never given to someone else.
create sequence membership_no_sequence owned by applications.membership_no;

create function complete_approval() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform pg_advisory_xact_lock(hashtext('atiya.membership_no'));
  if new.membership_no is null then
    new.membership_no := to_char(nextval('membership_no_sequence'), 'FM9999990000');
  elsif new.membership_no ~ '^[0-9]{1,9}$' then
    perform setval('membership_no_sequence', new.membership_no::integer)
    from membership_no_sequence where last_value <= new.membership_no::integer;
  end if;
  -- An admin made by the create-admin command has an account before an application.
  new.has_account := exists (select from members where email = new.email);
  update members set membership_no = new.membership_no
  where email = new.email and membership_no is null;
  return new;
end $$;

create trigger applications_complete_approval before insert or update of status on applications
  for each row when (new.status = 'approved') execute function complete_approval();

grant update (status, role) on members to atiya_app;
create policy members_update on members for update using ((select is_admin()));

-- A policy cannot limit columns, so one that allowed this update would allow a change of role too.
create function rename_current_member(new_name text) returns void
language sql security definer set search_path = public, pg_temp as $$
  update members set name = new_name where id = get_current_member_id();
$$;

create function require_remaining_admin() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  -- Of two concurrent removals, the second waits here and then sees the first.
  perform pg_advisory_xact_lock(hashtext('atiya.admins'));
  if not exists (
    select from members where role = 'admin' and status = 'approved' and email_verified
  ) then
    raise check_violation using
      message = 'members must keep one approved, verified admin', constraint = 'members_last_admin';
  end if;
  return null;
end $$;

-- Triggers fire in name order, and this one's lock must precede the event locks of the others.
create trigger members_check_last_admin
  after update of role, status, email_verified or delete on members
  for each row when (old.role = 'admin' and old.status = 'approved' and old.email_verified)
  execute function require_remaining_admin();
