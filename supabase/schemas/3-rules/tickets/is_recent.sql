-- A ticket's link works, and its visit can be rated, until 48 hours after it ends.
create function private.is_recent(ticket public.tickets) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return ticket.closed_at is null or ticket.closed_at >= private.now() - interval '48 hours';
end $$;
