-- A finished ticket that another account took is in that account's history alone, whoever else followed it.
create function private.is_anothers_visit(ticket public.tickets) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  if ticket.closed_at is null or ticket.guest_id = auth.uid() then
    return false;
  end if;
  return exists (select from auth.users u where u.id = ticket.guest_id and not u.is_anonymous);
end $$;
