-- A report covers this many days, of which today is the last.
create function private.first_report_day(branch public.branches, days text) returns date
language plpgsql stable set search_path = '' as $$
begin
  return private.service_day(branch, private.now()) + 1 - private.parse_number(days, 1, 92, 'invalid_days');
end $$;
