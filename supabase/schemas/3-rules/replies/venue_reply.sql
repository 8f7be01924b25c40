-- Public: no join code, and nothing about any guest but the numbers called.
create function private.venue_reply(branch public.branches) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  moment timestamptz := private.now();
  heading jsonb := private.venue_heading(branch);
  in_hours boolean := heading -> 'in_hours';
  main_line public.lines := private.find_line(branch.id, null);
  in_main_line integer := private.waiting_count(main_line.id);
  refusal text := private.join_refusal(branch, main_line, in_hours, in_main_line);
  waiting integer;
  recent_calls jsonb;
  opens_at timestamptz := case
    when not in_hours and branch.queue_state <> 'closed' then private.next_opening(branch, moment)
  end;
begin
  select in_main_line + coalesce(sum(private.waiting_count(l.id)), 0) into waiting
  from public.lines l where l.branch_id = branch.id and not l.is_main;

  select coalesce(jsonb_agg(calls order by calls.called_at desc), '[]') into recent_calls
  from (
    select t.number, t.counter_id, t.called_at from public.tickets t
    where t.branch_id = branch.id and t.called_at > moment - interval '1 hour' and t.replaced_by is null
    order by t.called_at desc limit 5
  ) calls;

  return heading || jsonb_build_object(
    'id', branch.id,
    'status', case
      when refusal = 'queue_closed' then 'closed'
      when refusal is not null or waiting >= branch.busy_threshold then 'busy'
      else 'open'
    end,
    'join_refusal', refusal,
    'opens_at', opens_at,
    -- An older phone may not know the zone.
    'opens_at_local', opens_at at time zone branch.timezone,
    'waiting', waiting,
    'wait_minutes', private.wait_minutes(main_line.id, in_main_line + 1),
    'recent_calls', recent_calls,
    'remote_join', branch.remote_join,
    'hours', branch.hours,
    'timezone', branch.timezone,
    'lat', branch.lat,
    'lng', branch.lng,
    'version', branch.version,
    'server_time', moment
  );
end $$;
