-- Dark-sky spots, the sky events that admins publish, and the record of loaded starter content.

create table spots (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  bortle smallint not null check (bortle between 1 and 9),
  notes text not null
);

-- Users choose a site by its name.
create unique index spots_name_index on spots (lower(name));

alter table spots enable row level security;
grant select, insert, update, delete on spots to atiya_app;
create policy spots_select on spots for select using (true);
create policy spots_write on spots using ((select is_admin()));

create table sky_events (
  id uuid primary key default gen_random_uuid(),
  type text not null check (type in ('conjunction', 'occultation', 'meteor_shower', 'eclipse')),
  title text not null,
  peak_at timestamptz(3) not null,
  visibility_note text not null
);

create index sky_events_page_index on sky_events (peak_at, id);

alter table sky_events enable row level security;
grant select, insert, update, delete on sky_events to atiya_app;
create policy sky_events_select on sky_events for select using (true);
create policy sky_events_write on sky_events using ((select is_admin()));

-- A key outlives the row that it created, so that loading again cannot restore a deleted row.
create table loaded_content (key text primary key);

alter table loaded_content enable row level security;
