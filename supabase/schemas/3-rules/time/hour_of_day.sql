-- The local hour at a moment, counted from that day's midnight: 1 a.m. on the next day is 25.
create function private.hour_of_day(branch public.branches, day date, moment timestamptz) returns integer
language plpgsql stable set search_path = '' as $$
begin
  return floor(extract(epoch from (moment at time zone branch.timezone) - day) / 3600);
end $$;
