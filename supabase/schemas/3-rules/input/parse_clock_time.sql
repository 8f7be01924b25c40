create function private.parse_clock_time(typed text) returns time
language plpgsql immutable set search_path = '' as $$
declare
  parts text[] := regexp_match(private.plain_token(typed), '^([01]?[0-9]|2[0-3]|24(?=[:.]?00|$))(?:[:.]?([0-5][0-9]))?$');
begin
  if parts is null then
    raise 'invalid_hours';
  end if;
  return make_time(parts[1]::integer % 24, coalesce(parts[2]::integer, 0), 0);
end $$;
