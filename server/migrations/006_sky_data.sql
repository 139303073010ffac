-- The forecast and the ISS orbit, both supplied by the society.

-- `lat` and `lng` are a forecast site's, rounded to 2 decimals, and never a requester's.
create table conditions (
  location_key text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  hour_at timestamptz(3) not null,
  cloud_pct smallint not null check (cloud_pct between 0 and 100),
  seeing smallint not null check (seeing between 1 and 5),
  fetched_at timestamptz(3) not null,
  primary key (location_key, hour_at)
);

create index conditions_latitude_index on conditions (lat, hour_at);

-- One row: the element set with the newest epoch.
create table iss_orbit (
  is_singleton boolean primary key default true check (is_singleton),
  epoch_at timestamptz(3) not null,
  mean_motion_revolutions_per_day double precision not null,
  eccentricity double precision not null,
  inclination_degrees double precision not null,
  ascending_node_degrees double precision not null,
  argument_of_perigee_degrees double precision not null,
  mean_anomaly_degrees double precision not null,
  drag_term_per_earth_radius double precision not null
);

alter table conditions enable row level security;
grant select, insert, delete on conditions to atiya_app;

create policy conditions_select on conditions for select using (true);
create policy conditions_insert on conditions for insert with check ((select is_admin()));
create policy conditions_delete on conditions for delete using ((select is_admin()));

alter table iss_orbit enable row level security;
grant select, insert, update on iss_orbit to atiya_app;

create policy iss_orbit_select on iss_orbit for select using (true);
create policy iss_orbit_insert on iss_orbit for insert with check ((select is_admin()));
create policy iss_orbit_update on iss_orbit for update using ((select is_admin()));
