-- Null when there is none within a year.
create function private.next_opening(branch public.branches, moment timestamptz) returns timestamptz
language plpgsql stable set search_path = '' as $$
declare
  today date := private.local_day(branch, moment);
  opening timestamptz;
begin
  -- Only special hours can keep a branch shut for more than a week, and then open it.
  for week in 0 .. case when branch.special_hours = '[]' then 0 else 52 end loop
    select min(s.opens_at) into opening
    from private.shifts(branch, today + 7 * week, today + 7 * week + 7) s where s.opens_at > moment;
    exit when opening is not null;
  end loop;
  return opening;
end $$;
