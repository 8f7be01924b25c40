create function private.drop_unsent_alerts(ticket_id uuid) returns void
language plpgsql set search_path = '' as $$
#variable_conflict use_variable
begin
  update private.alerts a set dropped_at = private.now()
  where a.ticket_id = ticket_id and a.sent_at is null and a.dropped_at is null;
end $$;
