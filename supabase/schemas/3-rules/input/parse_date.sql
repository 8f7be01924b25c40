-- Year first, since 01/02 is another day in another country. A Hijri year is refused, not taken for a past one.
create function private.parse_date(typed text) returns date
language plpgsql immutable set search_path = '' as $$
declare
  parts integer[] := regexp_match(private.plain_token(typed), '^(2[0-9]{3})[-/.]([0-9]{1,2})[-/.]([0-9]{1,2})$');
begin
  if parts is null then
    raise 'invalid_dates';
  end if;
  return make_date(parts[1], parts[2], parts[3]);
exception when datetime_field_overflow then
  raise 'invalid_dates';
end $$;
