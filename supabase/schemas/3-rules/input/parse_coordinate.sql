create function private.parse_coordinate(typed text, largest integer) returns double precision
language plpgsql immutable set search_path = '' as $$
declare
  -- Some keyboards give a comma for the point, and some maps a true minus sign.
  token text := translate(private.plain_token(typed), ',،−°', '..-');
  decimal text := substring(token from '^[-+]?[0-9]{1,3}(?:\.[0-9]{1,30})?$');
begin
  if token <> '' and (decimal is null or abs(decimal::numeric) > largest) then
    raise 'invalid_location';
  end if;
  return decimal;
end $$;
