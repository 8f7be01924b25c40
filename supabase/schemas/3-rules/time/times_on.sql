-- A day's open and close times. Of the special hours that cover it, the shortest range wins, and then the last listed.
create function private.times_on(branch public.branches, day date) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  usual jsonb := coalesce(branch.hours -> to_char(day::timestamp, 'dy'), '[]');
begin
  if branch.special_hours = '[]' then
    return usual;
  end if;
  return coalesce((
    select s.times
    from rows from (
      jsonb_to_recordset(branch.special_hours) as ("from" date, "to" date, times jsonb, keep_days_off boolean)
    ) with ordinality s
    where day between s."from" and s."to" and not (s.keep_days_off and usual = '[]')
    order by s."to" - s."from", s.ordinality desc limit 1
  ), usual);
end $$;
