-- When a later day's shift next opens after a closure, or 24 hours after the ticket was issued.
create function private.ticket_expiry(branch public.branches, service_day date, issued_at timestamptz)
returns timestamptz
language plpgsql stable set search_path = '' as $$
declare
  moment timestamptz := private.now();
  latest timestamptz := issued_at + interval '24 hours';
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
