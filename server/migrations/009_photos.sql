-- Members' astrophotography. A photo is public while it is approved and not hidden by reports.

create table photos (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members on delete cascade,
  title text not null,
  target text,
  equipment text,
  captured_at date,
  storage_path text not null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  hidden boolean not null default false,
  -- New for each upload and edit, so that a review applies only to what the admin saw.
  revision serial,
  created_at timestamptz(3) not null default get_request_time()
);

create index photos_status_index on photos (status, created_at, id);
create index photos_member_index on photos (member_id, created_at, id);

alter table photos enable row level security;
grant select, delete,
  insert (id, member_id, title, target, equipment, captured_at, storage_path),
  update (title, target, equipment, captured_at, status)
  on photos to atiya_app;
grant usage on sequence photos_revision_seq to atiya_app;

create policy photos_public on photos for select using (status = 'approved' and not hidden);
create policy photos_owner on photos
  using (member_id = get_current_member_id() and (select is_verified_member()));
create policy photos_admin_select on photos for select using ((select is_admin()));
create policy photos_admin_update on photos for update using ((select is_admin()));
create policy photos_admin_delete on photos for delete using ((select is_admin()));

-- A policy cannot compare the old row with the new one, so this decides who changes which column.
create function check_photo_update() returns trigger language plpgsql as $$
declare
  is_edited boolean := (new.title, new.target, new.equipment, new.captured_at)
    is distinct from (old.title, old.target, old.equipment, old.captured_at);
begin
  if row_security_active('photos') then
    if new.status <> old.status and not is_admin() then
      raise insufficient_privilege using message = 'Only an admin can change the status of a photo';
    end if;
    if is_edited and old.member_id <> get_current_member_id() then
      raise insufficient_privilege using message = 'Only its owner can edit a photo';
    end if;
  end if;
  if is_edited then
    new.status := 'pending';
    new.revision := nextval('photos_revision_seq');
  end if;
  return new;
end $$;

create trigger photos_check_update before update on photos
  for each row execute function check_photo_update();

create trigger photos_delete_image after delete on photos
  for each row execute function add_delete_image_job('storage_path');
