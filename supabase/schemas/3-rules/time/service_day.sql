-- The day that a moment belongs to: the one on which the running shift opened, or else the local day.
create function private.service_day(branch public.branches, moment timestamptz) returns date
language plpgsql stable set search_path = '' as $$
begin
  return coalesce(private.open_shift_day(branch, moment), private.local_day(branch, moment));
end $$;
