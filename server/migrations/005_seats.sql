-- Seat allocation: the counters, promotion from the waiting list, registering and cancelling.
--
-- Every writer locks in one order, which rules out deadlocks: members, then events, each by id, then
-- registrations. A registration's status changes only under the lock on its event.

create function promote_waiting_members(event events) returns void language plpgsql as $$
declare
  member_ids uuid[];
begin
  if event.waiting_count > 0
    and event.registration_open
    and event.cancellation_reason is null
    and get_request_time() < event.starts_at
  then
    with promoted as (
      update registrations set status = 'registered'
      where id = any (array(
        select id from registrations
        where event_id = event.id and status = 'waiting'
        order by sequence_number
        -- A null capacity gives `limit null`, which is no limit.
        limit event.capacity - event.registered_count
      ))
      returning member_id
    )
    select array_agg(member_id) into member_ids from promoted;

    perform queue_event_mail(
      event, member_ids, 'You have a seat',
      'A seat became free, and you were next on the waiting list. You are now registered.',
      'If you can no longer come, please cancel in the Atiya app so that someone else can.'
    );
  end if;
end $$;

create function update_seat_counts() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  -- `old` is null for an insert, and `new` for a delete.
  registered_change integer :=
    ((new.status = 'registered') is true)::integer - ((old.status = 'registered') is true)::integer;
  waiting_change integer :=
    ((new.status = 'waiting') is true)::integer - ((old.status = 'waiting') is true)::integer;
  event events;
begin
  update events
  set registered_count = registered_count + registered_change,
    waiting_count = waiting_count + waiting_change
  where id = coalesce(new.event_id, old.event_id) and (registered_change, waiting_change) <> (0, 0)
  returning * into event;

  if found and registered_change < 0 then
    perform promote_waiting_members(event);
  end if;
  return null;
end $$;

create trigger registrations_update_seat_counts
  after insert or update of status or delete on registrations
  for each row execute function update_seat_counts();

create function fill_free_seats() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform promote_waiting_members(new);
  return null;
end $$;

create trigger events_fill_free_seats
  after update of capacity, registration_open, starts_at on events
  for each row execute function fill_free_seats();

-- A deletion only needs the locks: its cascade removes the rows. A suspension keeps the record of
-- events that are over, and of an ongoing one at which the member was checked in.
create function release_member_seats() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform from events
  where id in (select event_id from registrations where member_id = old.id and status <> 'cancelled')
  order by id
  for no key update;

  if tg_op = 'UPDATE' then
    update registrations set status = 'cancelled', checked_in_at = null
    from events
    where events.id = event_id
      and member_id = old.id
      and status <> 'cancelled'
      and get_request_time() <= case when checked_in_at is null then ends_at else starts_at end;
  end if;
  return old;
end $$;

create trigger members_release_seats_on_delete before delete on members
  for each row execute function release_member_seats();

create trigger members_release_seats_on_suspension after update of status on members
  for each row when (new.status = 'suspended') execute function release_member_seats();

-- Returns the status that a request by the current member would get, or the code of its refusal.
create function get_registration_outcome(target_event_id uuid, accepts_waiting boolean)
returns text language plpgsql stable as $$
begin
  return coalesce((
    select case
      when cancellation_reason is not null then 'EVENT_CANCELLED'
      when ends_at < get_request_time() then 'EVENT_ENDED'
      when own.status = 'registered' then 'ALREADY_REGISTERED'
      when own.status = 'waiting' and accepts_waiting and get_request_time() < starts_at
        then 'ALREADY_WAITING'
      when not registration_open then 'REGISTRATION_CLOSED'
      when capacity is null or registered_count < capacity then 'registered'
      when not accepts_waiting then 'EVENT_FULL'
      when starts_at <= get_request_time() then 'WAITING_LIST_ENDED'
      else 'waiting'
    end
    from events
    left join registrations own on own.event_id = events.id
      and own.member_id = get_current_member_id()
      and own.status <> 'cancelled'
    where events.id = target_event_id and published
  ), 'NOT_FOUND');
end $$;

-- Returns one outcome for each of `member_ids`, in order. Only the tables' owner has the rights for it.
create function create_registrations(
  target_event_id uuid, member_ids uuid[], accepts_waiting boolean, request_time timestamptz
) returns setof text language plpgsql as $$
declare
  requester_id uuid;
  outcome text;
  has_locks boolean := false;
begin
  perform set_config('atiya.request_time', request_time::text, true);
  foreach requester_id in array member_ids loop
    perform set_config('atiya.member_id', requester_id::text, true);
    outcome := get_registration_outcome(target_event_id, accepts_waiting);

    -- A refusal takes no lock, so requests for a full event never queue behind each other.
    if outcome in ('registered', 'waiting') and not has_locks then
      -- A concurrent suspension or deletion either precedes the access test or sees the new row.
      perform from members where id = any (member_ids) order by id for share;
      perform from events where id = target_event_id for no key update;
      has_locks := true;
      outcome := get_registration_outcome(target_event_id, accepts_waiting);
    end if;

    if outcome not in ('registered', 'waiting') then
      return next outcome;
    elsif not is_verified_member() then
      return next 'FORBIDDEN';
    else
      -- The conflict is a member who was still waiting when the event started.
      insert into registrations (event_id, member_id, status)
      values (target_event_id, requester_id, outcome)
      on conflict (event_id, member_id) where status <> 'cancelled' do update set status = outcome;
      return next outcome;
    end if;
  end loop;
end $$;

-- Returns 'cancelled', also when there was nothing to cancel, or the code of a refusal.
-- `is_waiting_only` protects a seat that the member was given just before leaving the waiting list.
create function cancel_registration(target_event_id uuid, is_waiting_only boolean) returns text
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  outcome text;
begin
  perform from events where id = target_event_id for no key update;
  outcome := get_registration_outcome(target_event_id, false);
  if outcome in ('NOT_FOUND', 'EVENT_CANCELLED', 'EVENT_ENDED')
    or (outcome = 'ALREADY_REGISTERED' and is_waiting_only)
  then
    return outcome;
  end if;

  update registrations set status = 'cancelled', checked_in_at = null
  where event_id = target_event_id and member_id = get_current_member_id() and status <> 'cancelled';
  return 'cancelled';
end $$;
