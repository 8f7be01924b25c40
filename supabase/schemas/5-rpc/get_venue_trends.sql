-- What a venue is usually like. It is apart from get_venue, which every change broadcasts.
create function public.get_venue_trends(branch_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  moment timestamptz := private.now();
  branch public.branches := private.find_branch(branch_id);
  day date := coalesce(private.open_shift_day(branch, moment), private.local_day(branch, moment));
begin
  return jsonb_build_object(
    'average_wait_minutes', private.average_wait(branch.id),
    'weekday', to_char(day::timestamp, 'dy'),
    'hour', private.hour_of_day(branch, day, moment),
    'busy_hours', private.busy_hours(branch, day)
  );
end $$;

grant execute on function public.get_venue_trends to anon, authenticated;
