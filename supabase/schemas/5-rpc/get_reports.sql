create function public.get_reports(branch_id uuid, days text default '7') returns jsonb
language plpgsql stable security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  branch public.branches := private.owned_branch(branch_id);
  first_day date := private.first_report_day(branch, days);
  today date := private.service_day(branch, private.now());
begin
  return (
    with reported as materialized (select * from private.reported_tickets(branch_id, first_day)),
    by_day as (
      select r.day, count(*) as joined, count(*) filter (where r.outcome = 'served') as served,
        round(avg(r.wait_minutes)::numeric, 1) as average_wait
      from reported r group by 1
    ),
    by_hour as (
      select to_char(h.local_hour, 'dy') as weekday, date_part('hour', h.local_hour) as hour, sum(h.joins) as joins
      from (
        select date_trunc('hour', r.joined_at at time zone branch.timezone) as local_hour, count(*) as joins
        from reported r group by 1
      ) h
      group by 1, 2
    ),
    by_caller as (
      select r.called_by as user_id, (select u.email from auth.users u where u.id = r.called_by) as email,
        count(*) as called, count(*) filter (where r.outcome = 'served') as served,
        count(*) filter (where r.outcome = 'no_show') as no_shows,
        round(avg(r.service_minutes)::numeric, 1) as average_service_minutes
      from reported r where r.called_by is not null group by r.called_by
    ),
    by_stars as (select f.stars, count(*) as ratings from private.reported_feedback(branch, first_day) f group by 1)
    select jsonb_build_object(
      'timezone', branch.timezone,
      'totals', private.report_totals(branch, first_day),
      'days', array(
        select jsonb_build_object(
          'day', first_day + n, 'joined', coalesce(d.joined, 0), 'served', coalesce(d.served, 0),
          'average_wait_minutes', d.average_wait
        )
        from generate_series(0, today - first_day) n left join by_day d on d.day = first_day + n order by n
      ),
      'busy_hours', array(select to_jsonb(h) from by_hour h order by h.weekday, h.hour),
      'staff', array(select to_jsonb(c) from by_caller c order by c.served desc, c.email),
      'stars', array(select coalesce(s.ratings, 0) from generate_series(1, 5) n left join by_stars s on s.stars = n order by n)
    ) || public.list_feedback(branch_id, days)
  );
end $$;

grant execute on function public.get_reports to authenticated;
