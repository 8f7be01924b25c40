-- ["09:00", "13:00", "16:00", "02:00"]: one day's open and close times in turn. None is a closed day.
create function private.parse_day_times(times jsonb) returns jsonb
language plpgsql immutable set search_path = '' as $$
declare
  tidy text[] := '{}';
  opens time;
  closes time;
  free_from time := '00:00';
begin
  if jsonb_typeof(times) is distinct from 'array' then
    raise 'invalid_hours';
  elsif jsonb_array_length(times) not in (0, 2, 4, 6, 8) then
    raise 'invalid_hours';
  end if;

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
  return to_jsonb(tidy);
end $$;
