-- The only clock. Tests replace this function; no API role can.
-- It is not the transaction's start, which may be long before the branch's lock was won.
create function private.now() returns timestamptz
language plpgsql stable set search_path = '' as $$
begin
  return clock_timestamp();
end $$;
