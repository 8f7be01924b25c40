-- Tickets that ended after this can still be brought back.
create function private.bring_back_since() returns timestamptz
language plpgsql stable set search_path = '' as $$
begin
  return private.now() - interval '1 hour';
end $$;
