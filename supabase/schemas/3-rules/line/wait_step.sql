-- Waits are rounded up to a multiple of this many minutes.
create function private.wait_step() returns integer
language plpgsql immutable set search_path = '' as $$
begin
  return 5;
end $$;
