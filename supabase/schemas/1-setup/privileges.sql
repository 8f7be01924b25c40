-- Rules and bookkeeping live here, out of the API's reach.
create schema private;

-- Nothing is readable or executable until granted, whatever the host's defaults are.
alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on functions from anon, authenticated, service_role;
alter default privileges in schema public revoke all on tables from anon, authenticated, service_role;
alter default privileges in schema public revoke all on sequences from anon, authenticated, service_role;
