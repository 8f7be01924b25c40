create function private.next_opening(branch public.branches, moment timestamptz) returns timestamptz
language plpgsql stable set search_path = '' as $$
declare
  today date := private.local_day(branch, moment);
begin
  return (select min(s.opens_at) from private.shifts(branch, today, today + 7) s where s.opens_at > moment);
end $$;
