-- Events, registrations, and the mail that a change to an event causes.

create table events (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  type text not null check (type in ('talk', 'workshop', 'stargazing')),
  description text not null,
  starts_at timestamptz(3) not null,
  ends_at timestamptz(3) not null,
  venue text not null,
  lat double precision,
  lng double precision,
  capacity integer,
  registration_open boolean not null,
  calendar_supported boolean not null,
  published boolean not null,
  registered_count integer not null default 0 check (registered_count >= 0),
  waiting_count integer not null default 0 check (waiting_count >= 0),
  cancellation_reason text,
  previous_starts_at timestamptz(3),
  previous_ends_at timestamptz(3),
  previous_venue text,
  coordinates_moved boolean not null default false,
  -- Counts admins' edits only, so that a registration never makes an open editor stale.
  version integer not null default 1,
  constraint events_time_order check (ends_at > starts_at),
  constraint events_coordinate_pair check ((lat is null) = (lng is null)),
  constraint events_within_capacity check (registered_count <= capacity),
  constraint events_draft_is_empty check (published or registered_count + waiting_count = 0)
);

create index events_page_index on events (ends_at, id);
create index events_type_page_index on events (type, ends_at, id);

create table registrations (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events on delete cascade,
  member_id uuid not null references members on delete cascade,
  status text not null check (status in ('registered', 'waiting', 'cancelled')),
  -- The order of the waiting list. `created_at` has ties, and comes from several servers' clocks.
  sequence_number bigint generated always as identity,
  created_at timestamptz(3) not null default get_request_time(),
  checked_in_at timestamptz(3),
  constraint registrations_check_in_has_seat check (checked_in_at is null or status = 'registered')
);

create unique index registrations_active_index on registrations (event_id, member_id)
  where status <> 'cancelled';
create index registrations_event_index on registrations (event_id, status, sequence_number);
create index registrations_page_index on registrations (event_id, created_at, id)
  where status <> 'cancelled';
create index registrations_member_index on registrations (member_id);

alter table events enable row level security;
grant select, delete on events to atiya_app;
grant
  insert (id, title, type, description, starts_at, ends_at, venue, lat, lng, capacity,
    registration_open, calendar_supported, published),
  update (title, type, description, starts_at, ends_at, venue, lat, lng, capacity,
    registration_open, calendar_supported, published, cancellation_reason, version)
  on events to atiya_app;

create policy events_select on events for select using (published or (select is_admin()));
create policy events_insert on events for insert with check ((select is_admin()));
create policy events_update on events for update using ((select is_admin()));
create policy events_delete on events for delete
  using ((select is_admin()) and registered_count + waiting_count = 0);

-- Members write through `create_registrations` and `cancel_registration`, which take locks in order.
alter table registrations enable row level security;
grant select, update (checked_in_at) on registrations to atiya_app;

create policy registrations_select on registrations for select
  using (member_id = get_current_member_id() or (select is_admin()));
create policy registrations_update on registrations for update using ((select is_admin()));

-- Switches role itself, so that the most frequent read needs no transaction around it.
create function list_current_events(request_time timestamptz) returns setof events
language plpgsql stable set role atiya_app as $$
begin
  return query select * from events where published and ends_at >= request_time order by starts_at, id;
end $$;

-- Runs with its owner's rights, because a position counts other members' rows.
create view own_registrations with (security_barrier) as
select
  event_id,
  status,
  case when status = 'waiting' then (
    select count(*) from registrations earlier
    where earlier.event_id = own.event_id
      and earlier.status = 'waiting'
      and earlier.sequence_number <= own.sequence_number
  ) end as waiting_position
from registrations own
where member_id = get_current_member_id() and status <> 'cancelled';

grant select on own_registrations to atiya_app;

create function collapse_whitespace(value text) returns text language sql immutable
return regexp_replace(value, '\s+', ' ', 'g');

create function format_event_details(starts_at timestamptz, ends_at timestamptz, venue text)
returns text language plpgsql stable as $$
declare
  full_pattern constant text := 'Dy FMDD Mon YYYY, HH24:MI';
  local_start timestamp := starts_at at time zone 'Asia/Kolkata';
  local_end timestamp := ends_at at time zone 'Asia/Kolkata';
begin
  return format(
    E'When: %s – %s IST\nWhere: %s',
    to_char(local_start, full_pattern),
    to_char(local_end, case when local_end::date = local_start::date then 'HH24:MI' else full_pattern end),
    collapse_whitespace(venue)
  );
end $$;

create function queue_event_mail(
  event events, member_ids uuid[], subject_prefix text, opening text, closing text
) returns void language sql as $$
  insert into queued_mail (recipient, subject, body)
  select
    email,
    format('%s: %s', subject_prefix, collapse_whitespace(event.title)),
    format(
      E'Hello %s,\n\n%s\n\n%s\n%s\n\n%s',
      name,
      opening,
      collapse_whitespace(event.title),
      format_event_details(event.starts_at, event.ends_at, event.venue),
      closing
    )
  from members
  where id = any (member_ids);
$$;

-- A correction to a draft or to an event that is over is not a move.
create function announce_event_change() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  member_ids uuid[] := array(
    select member_id from registrations where event_id = new.id and status <> 'cancelled'
  );
  -- Each is null without its change, and `concat_ws` skips a null.
  previous_details text;
  coordinates_note text;
begin
  if not old.published or new.ends_at < get_request_time() then
    return new;
  end if;

  if old.cancellation_reason is null and new.cancellation_reason is not null then
    perform queue_event_mail(
      new, member_ids, 'Cancelled', 'We are sorry: this event is cancelled.',
      'Reason: ' || new.cancellation_reason
    );
    return new;
  end if;

  if (new.starts_at, new.ends_at, new.venue) <> (old.starts_at, old.ends_at, old.venue) then
    new.previous_starts_at := old.starts_at;
    new.previous_ends_at := old.ends_at;
    new.previous_venue := old.venue;
    previous_details :=
      E'Before the change:\n' || format_event_details(old.starts_at, old.ends_at, old.venue);
  end if;

  -- The same rule as `haveCoordinatesMoved`. It is null when coordinates are added or removed.
  if greatest(abs(new.lat - old.lat), abs(new.lng - old.lng)) >= 0.002 then
    new.coordinates_moved := true;
    coordinates_note :=
      'The meeting point on the map has changed. Check Directions in the Atiya app before you travel.';
  end if;

  if coalesce(previous_details, coordinates_note) is not null then
    perform queue_event_mail(
      new, member_ids, 'Moved', 'This event has moved. These are the new details.',
      concat_ws(
        E'\n\n', coordinates_note, previous_details,
        'You keep your seat or your place on the waiting list. If you can no longer come, please cancel in the Atiya app.'
      )
    );
  end if;
  return new;
end $$;

create trigger events_announce_change
  before update of starts_at, ends_at, venue, lat, lng, cancellation_reason on events
  for each row execute function announce_event_change();
