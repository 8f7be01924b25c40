-- An ending that a person chose. Only a called guest can be served or be a no-show.
create function private.end_ticket(ticket public.tickets, outcome public.ticket_state) returns void
language plpgsql set search_path = '' as $$
begin
  if outcome in ('served', 'no_show') then
    perform private.require_state(ticket, 'called');
  else
    perform private.require_state(ticket, 'waiting', 'called');
  end if;

  perform private.finish_ticket(ticket.id, outcome);
  -- Those waiting hear only of endings that change their position or their wait.
  perform private.publish(
    ticket.branch_id, case when ticket.state = 'waiting' or outcome = 'served' then array[ticket.line_id] else '{}' end
  );
end $$;
