-- The refusal names the state found, which tells the loser of a race what happened.
create function private.require_state(ticket public.tickets, variadic allowed public.ticket_state[]) returns void
language plpgsql stable set search_path = '' as $$
begin
  if ticket.state <> all (allowed) then
    raise '%', case ticket.state
      when 'waiting' then 'ticket_not_called'
      when 'called' then 'ticket_already_called'
      else 'ticket_finished'
    end;
  end if;
end $$;
