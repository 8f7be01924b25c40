-- Only region names: PostgreSQL reads "CET" or "+03" as a fixed offset, the latter with its sign reversed.
-- A zone's city alone will do.
create function private.parse_timezone(typed text) returns text
language plpgsql stable set search_path = '' as $$
declare
  wanted text := lower(regexp_replace(btrim(typed), '\s+', '_', 'g'));
  zone text;
begin
  select z.name into zone from pg_catalog.pg_timezone_names z
  where wanted in (lower(z.name), lower(substring(z.name from '^(?!Etc)[A-Z].*/(.*)'))) and z.name ~ '^(UTC$|[A-Z].*/)'
  order by lower(z.name) = wanted desc, z.name limit 1;
  if not found then
    raise 'invalid_timezone';
  end if;
  return zone;
end $$;
