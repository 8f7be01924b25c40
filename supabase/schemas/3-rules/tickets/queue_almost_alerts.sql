-- Once for each ticket, and never after it has been called.
create function private.queue_almost_alerts(line_id uuid) returns void
language plpgsql set search_path = '' as $$
declare
  furthest_setting constant integer := 10;
begin
  insert into private.alerts (ticket_id, kind, created_at)
  select o.ticket_id, 'almost_your_turn', private.now()
  from private.calling_order(line_id, furthest_setting) o
  where o.position <= (select t.alert_at_ahead from public.tickets t where t.id = o.ticket_id)
    and (select count(*) from private.alerts a where a.ticket_id = o.ticket_id) = 0;
end $$;
