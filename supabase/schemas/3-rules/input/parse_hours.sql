-- {"mon": ["09:00", "13:00", "16:00", "02:00"], ...}: open and close times in turn. A missing day is closed.
create function private.parse_hours(typed jsonb) returns jsonb
language plpgsql immutable set search_path = '' as $$
declare
  hours jsonb := '{}';
  weekday text;
  times jsonb;
  tidy text[];
  opens time;
  closes time;
  free_from time;
begin
  if jsonb_typeof(typed) is distinct from 'object' then
    raise 'invalid_hours';
  end if;

  for weekday, times in select e.key, e.value from jsonb_each(typed) e where e.value not in ('null', '[]') loop
    weekday := private.parse_choice(weekday, '{mon,tue,wed,thu,fri,sat,sun}', 'invalid_hours');
    if hours ? weekday or jsonb_typeof(times) <> 'array' then
      raise 'invalid_hours';
    elsif jsonb_array_length(times) not in (2, 4, 6, 8) then
      raise 'invalid_hours';
    end if;

    tidy := '{}';
    free_from := '00:00';
    for opens, closes in
      select private.parse_clock_time(times ->> i), private.parse_clock_time(times ->> i + 1)
      from generate_series(0, jsonb_array_length(times) - 2, 2) i order by 1
    loop
      if opens < free_from then
        raise 'overlapping_hours';
      end if;
      free_from := case when closes > opens then closes else '24:00' end;
      tidy := tidy || left(opens::text, 5) || left(closes::text, 5);
    end loop;
    hours := hours || jsonb_build_object(weekday, tidy);
  end loop;
  return hours;
end $$;
