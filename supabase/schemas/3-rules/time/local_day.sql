create function private.local_day(branch public.branches, moment timestamptz) returns date
language plpgsql stable set search_path = '' as $$
begin
  return (moment at time zone branch.timezone)::date;
end $$;
