-- When a later day's shift next opens after a closure, or 24 hours after joining.
create function private.ticket_expiry(branch public.branches, service_day date, joined_at timestamptz)
returns timestamptz
language plpgsql stable set search_path = '' as $$
declare
  moment timestamptz := private.now();
  latest timestamptz := joined_at + interval '24 hours';
  open_until timestamptz := '-infinity';
  shift record;
begin
  for shift in select * from private.shifts(branch, service_day, private.local_day(branch, latest)) loop
    if shift.day > service_day and shift.opens_at > greatest(open_until, moment) then
      return least(shift.opens_at, latest);
    end if;
    open_until := greatest(open_until, shift.closes_at);
  end loop;
  return latest;
end $$;
