create function public.register_device(ticket_id uuid, platform text, device_token text, request_id text default null)
returns void
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  ticket public.tickets := private.lock_ticket_as('holder', ticket_id);
begin
  if private.is_new_request(request_id, 'register_device', ticket_id) then
    perform private.require_state(ticket, 'waiting', 'called');
    if coalesce(length(btrim(device_token)), 0) not between 1 and 2048 then
      raise 'invalid_device';
    end if;
    update public.ticket_holders h set
      platform = private.parse_choice(platform, '{ios,android,web}', 'invalid_device')::public.device_platform,
      device_token = btrim(device_token)
    where h.ticket_id = ticket_id and h.user_id = auth.uid();
  end if;
end $$;

grant execute on function public.register_device to authenticated;
