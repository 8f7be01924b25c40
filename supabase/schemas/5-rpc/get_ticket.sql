create function public.get_ticket(ticket_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.allow_if(
    private.holds(ticket_id)
    or private.role_at((select t.branch_id from public.tickets t where t.id = ticket_id)) is not null
  );
  return private.ticket_reply(ticket_id);
end $$;

grant execute on function public.get_ticket to authenticated;
