create function private.holds(ticket_id uuid) returns boolean
language plpgsql stable security definer set search_path = '' as $$
#variable_conflict use_variable
begin
  return exists (select from public.ticket_holders h where h.ticket_id = ticket_id and h.user_id = auth.uid());
end $$;

-- For policies. API roles cannot name anything in this schema.
grant execute on function private.holds to authenticated;
