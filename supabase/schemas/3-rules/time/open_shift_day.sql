-- The local day on which the running shift opened. Null outside hours.
create function private.open_shift_day(branch public.branches, moment timestamptz) returns date
language plpgsql stable set search_path = '' as $$
declare
  today date := private.local_day(branch, moment);
begin
  return (
    select min(s.day) from private.shifts(branch, today - 1, today) s
    where s.opens_at <= moment and moment < s.closes_at
  );
end $$;
