-- Each weekday's times, under the keys "mon" to "sun". A missing day is closed.
create function private.parse_hours(typed jsonb) returns jsonb
language plpgsql immutable set search_path = '' as $$
declare
  hours jsonb := '{}';
  weekday text;
  times jsonb;
begin
  if jsonb_typeof(typed) is distinct from 'object' then
    raise 'invalid_hours';
  end if;

  for weekday, times in select e.key, e.value from jsonb_each(typed) e where e.value not in ('null', '[]') loop
    weekday := private.parse_choice(weekday, '{mon,tue,wed,thu,fri,sat,sun}', 'invalid_hours');
    if hours ? weekday then
      raise 'invalid_hours';
    end if;
    hours := hours || jsonb_build_object(weekday, private.parse_day_times(times));
  end loop;
  return hours;
end $$;
