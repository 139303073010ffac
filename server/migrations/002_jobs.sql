-- Work that is queued in the transaction that causes it and run by graphile-worker.

-- A job holds only the id of its row, so deleting the row removes the address and the text.
create table queued_mail (
  id uuid primary key default gen_random_uuid(),
  recipient text not null,
  subject text not null,
  body text not null
);

alter table queued_mail enable row level security;
grant insert on queued_mail to atiya_app;
create policy queued_mail_insert on queued_mail for insert with check (true);

create function add_send_mail_job() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform graphile_worker.add_job('sendMail', json_build_object('mailId', new.id), job_key => new.id::text);
  return null;
end $$;

create trigger queued_mail_add_job after insert on queued_mail
  for each row execute function add_send_mail_job();

-- For `after update or delete` on a table that stores images. The trigger's argument names the
-- column that holds the storage path. Cascaded deletes fire it too.
create function add_delete_image_job() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  old_path text := to_jsonb(old) ->> tg_argv[0];
begin
  if old_path is not null and old_path is distinct from to_jsonb(new) ->> tg_argv[0] then
    perform graphile_worker.add_job('deleteImage', json_build_object('storagePath', old_path));
  end if;
  return null;
end $$;

-- An upload schedules the deletion of its files, and cancels it in the transaction of its row.
create function cancel_delete_image_job(storage_path text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform graphile_worker.remove_job(storage_path);
end $$;
