-- The shifts that open on these local days, in order. A close at or before its open falls on the next day.
create function private.shifts(branch public.branches, first_day date, last_day date)
returns table (day date, opens_at timestamptz, closes_at timestamptz)
language plpgsql stable rows 4 set search_path = '' as $$
declare
  times jsonb;
  opens time;
  closes time;
begin
  for days_on in 0 .. last_day - first_day loop
    day := first_day + days_on;
    times := private.times_on(branch, day);
    for i in 0 .. jsonb_array_length(times) - 2 by 2 loop
      opens := times ->> i;
      closes := times ->> i + 1;
      opens_at := (day + opens) at time zone branch.timezone;
      closes_at := (day + (closes <= opens)::integer + closes) at time zone branch.timezone;
      return next;
    end loop;
  end loop;
end $$;
