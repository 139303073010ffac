-- The restricted role, members, sessions, and the functions that row-level policies call.

-- Roles are cluster-wide: another database, or an administrator, may have created and granted it.
do $$
begin
  begin
    create role atiya_app nologin;
  exception when duplicate_object or unique_violation or insufficient_privilege then null;
  end;
  begin
    grant atiya_app to current_user;
  exception when unique_violation or insufficient_privilege then null;
  end;
  set local role atiya_app;
  reset role;
exception when undefined_object or invalid_parameter_value or insufficient_privilege then
  raise 'Role "%" needs CREATEROLE, or membership of an existing role "atiya_app"', current_user;
end $$;

create table members (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  name text not null,
  membership_no text unique,
  status text not null default 'approved' check (status in ('applicant', 'approved', 'suspended')),
  email_verified boolean not null default false,
  role text not null default 'member' check (role in ('member', 'admin')),
  joined_at timestamptz(3) not null,
  -- The privacy notice and community rules accepted at sign-up.
  terms_version date,
  terms_accepted_at timestamptz(3)
);

create index members_page_index on members (joined_at, id);

create table sessions (
  token_hash text primary key,
  member_id uuid not null references members on delete cascade,
  renewed_at timestamptz(3) not null
);

create index sessions_member_index on sessions (member_id);
create index sessions_expiry_index on sessions (renewed_at);

-- A transaction-local setting reads as '' once its transaction has ended.
create function get_current_member_id() returns uuid language sql stable
return nullif(current_setting('atiya.member_id', true), '')::uuid;

-- The server's clock, so that a rule in a route and the same rule in a trigger agree.
create function get_request_time() returns timestamptz language sql stable
return coalesce(nullif(current_setting('atiya.request_time', true), '')::timestamptz, now());

-- Policies call these as `(select is_admin())`, which evaluates once per query, not per row.
create function is_verified_member() returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (
    select from members
    where id = get_current_member_id() and status = 'approved' and email_verified
  );
end $$;

create function is_admin() returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (select from members where id = get_current_member_id() and role = 'admin')
    and is_verified_member();
end $$;

alter table sessions enable row level security;
alter table members enable row level security;
grant select on members to atiya_app;

create policy members_select on members for select
  using (id = get_current_member_id() or (select is_admin()));

-- Runs with its owner's rights, so that a post can show its author's name and nothing else.
create view member_names as select id, name from members;
grant select on member_names to atiya_app;
