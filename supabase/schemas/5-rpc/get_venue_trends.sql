-- What a venue is usually like, and its special hours in the next 30 days.
-- It is apart from get_venue, which every change broadcasts.
create function public.get_venue_trends(branch_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  moment timestamptz := private.now();
  branch public.branches := private.find_branch(branch_id);
  day date := private.service_day(branch, moment);
begin
  return jsonb_build_object(
    'average_wait_minutes', private.average_wait(branch.id),
    'weekday', to_char(day::timestamp, 'dy'),
    'hour', private.hour_of_day(branch, day, moment),
    'busy_hours', private.busy_hours(branch, day),
    'special_hours', array(
      select entry from jsonb_array_elements(branch.special_hours) entry
      where (entry ->> 'to')::date >= day and (entry ->> 'from')::date <= day + 30 order by entry ->> 'from'
    )
  );
end $$;

grant execute on function public.get_venue_trends to anon, authenticated;
