create function private.parse_coordinate(typed text, largest integer) returns double precision
language plpgsql immutable set search_path = '' as $$
declare
  decimal text := substring(private.plain_token(typed) from '^[-+]?[0-9]{1,3}(?:\.[0-9]{1,30})?$');
begin
  if typed is not null and (decimal is null or abs(decimal::numeric) > largest) then
    raise 'invalid_location';
  end if;
  return decimal;
end $$;
