-- Substring search over members and applications, for admins.

-- A trusted extension: the database's owner can create it without being a superuser.
create extension if not exists pg_trgm;

-- With `fastupdate`, every search would also scan the rows added since the last vacuum.
create index members_search_index on members
  using gin (name gin_trgm_ops, email gin_trgm_ops, membership_no gin_trgm_ops)
  with (fastupdate = off);
create index applications_search_index on applications
  using gin (name gin_trgm_ops, email gin_trgm_ops, membership_no gin_trgm_ops)
  with (fastupdate = off) where not has_account;

-- ILIKE is not leakproof, so under a policy it cannot use an index. These views run with their
-- owner's rights and apply the admin test once, before any row is read.
create view member_directory as select * from members where (select is_admin());
create view application_directory as
select * from applications where not has_account and (select is_admin());

grant select on member_directory, application_directory to atiya_app;
