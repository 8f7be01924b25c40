-- The active tickets that the caller holds, newest first.
create function public.list_tickets() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  return to_jsonb(array(
    select private.ticket_reply(t.id) from public.ticket_holders h join public.tickets t on t.id = h.ticket_id
    where h.user_id = auth.uid() and t.closed_at is null
    order by t.joined_at desc
  ));
end $$;

grant execute on function public.list_tickets to authenticated;
