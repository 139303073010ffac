-- What admins publish: digests, featured images and articles, and the images that they show.

create table images (
  id uuid primary key default gen_random_uuid(),
  storage_path text not null,
  created_at timestamptz(3) not null default get_request_time()
);

create trigger images_delete_files after delete on images
  for each row execute function add_delete_image_job('storage_path');

create table digests (
  id uuid primary key default gen_random_uuid(),
  date date not null constraint digests_date_unique unique,
  title text not null,
  body text not null,
  image_id uuid constraint image_exists references images,
  image_credit text not null default ''
);

create index digests_page_index on digests (date, id);
create index digests_image_index on digests (image_id);

create table featured_images (
  id uuid primary key default gen_random_uuid(),
  source_id text not null default '',
  title text not null,
  image_id uuid not null constraint image_exists references images,
  credit text not null,
  date date not null
);

create index featured_images_page_index on featured_images (date, id);
create index featured_images_image_index on featured_images (image_id);

create table content_items (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('learning', 'laureate', 'story', 'manipur_scientist')),
  title text not null,
  summary text not null,
  body text not null,
  image_id uuid constraint image_exists references images,
  image_title text not null default '',
  image_credit text not null default '',
  sources text[] not null,
  public boolean not null,
  position integer not null
);

create index content_items_list_index on content_items (public, position, id);
create index content_items_image_index on content_items (image_id);

create view image_references as
select image_id from digests
union all select image_id from featured_images
union all select image_id from content_items;

-- Deletes the image that the changed row referred to, and every upload older than a day, unless
-- a row refers to it. A locked image is being attached by another transaction.
create function delete_unused_images() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from images where id in (
    select id from images
    where (id = (to_jsonb(old) ->> 'image_id')::uuid
        or created_at < get_request_time() - interval '1 day')
      and not exists (select from image_references where image_id = images.id)
    for update skip locked
  );
  return null;
end $$;

create trigger images_delete_unused after insert on images
  for each row execute function delete_unused_images();
create trigger digests_delete_unused_images after insert or update or delete on digests
  for each row execute function delete_unused_images();
create trigger featured_images_delete_unused_images
  after insert or update or delete on featured_images
  for each row execute function delete_unused_images();
create trigger content_items_delete_unused_images after insert or update or delete on content_items
  for each row execute function delete_unused_images();

create function get_publication_date() returns date language sql stable
return (get_request_time() at time zone 'Asia/Kolkata')::date;

alter table images enable row level security;
alter table digests enable row level security;
alter table featured_images enable row level security;
alter table content_items enable row level security;

grant select, insert on images to atiya_app;
grant select, insert, update, delete on digests, featured_images, content_items to atiya_app;

create policy images_select on images for select using (true);
create policy images_insert on images for insert with check ((select is_admin()));

create policy digests_select on digests for select using (date <= (select get_publication_date()));
create policy digests_admin on digests using ((select is_admin()));

create policy featured_images_select on featured_images for select
  using (date <= (select get_publication_date()));
create policy featured_images_admin on featured_images using ((select is_admin()));

create policy content_items_select on content_items for select
  using (public or (select is_verified_member()));
create policy content_items_admin on content_items using ((select is_admin()));
