create function private.reported_feedback(branch public.branches, first_day date) returns setof public.feedback
language sql stable set search_path = '' as $$
  select * from public.feedback f
  where f.branch_id = branch.id and f.created_at >= first_day::timestamp at time zone branch.timezone
$$;
