-- Staff mend a name or a party size. The guest keeps their place.
create function public.correct_ticket(ticket_id uuid, changes jsonb, request_id text default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  ticket public.tickets := private.lock_ticket_as('staff', ticket_id);
  mended public.tickets;
begin
  perform private.require_fields(changes, '{display_name, party_size}');
  if private.is_new_request(request_id, 'correct_ticket', ticket_id) then
    perform private.require_state(ticket, 'waiting', 'called');
    changes := to_jsonb(ticket) || changes;
    mended := private.draft_ticket(ticket.source, changes ->> 'display_name', changes ->> 'party_size', null, null);

    update public.tickets t set display_name = mended.display_name, party_size = mended.party_size
    where t.id = ticket_id
    returning * into ticket;
    perform private.record_change(ticket, 'corrected');
    perform private.publish(ticket.branch_id);
  end if;
  return private.ticket_reply(ticket_id);
end $$;

grant execute on function public.correct_ticket to authenticated;
