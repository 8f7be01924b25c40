-- Rates are shares of the visits that the guest saw out or gave up: served, no-show or left.
create function private.report_totals(branch public.branches, first_day date) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  tickets record;
  ratings record;
begin
  select count(*) as joined,
    count(*) filter (where r.outcome = 'served') as served,
    count(*) filter (where r.outcome = 'no_show') as no_shows,
    count(*) filter (where r.outcome = 'left') as walk_aways,
    nullif(count(*) filter (where r.outcome in ('served', 'no_show', 'left')), 0)::numeric as decided,
    avg(r.wait_minutes)::numeric as average_wait,
    (percentile_cont('{0.5, 0.9}'::double precision[]) within group (order by r.wait_minutes))::numeric[] as percentiles
  into tickets from private.reported_tickets(branch.id, first_day) r;
  select count(*) as count, avg(f.stars) as average into ratings from private.reported_feedback(branch, first_day) f;

  return jsonb_build_object(
    'joined', tickets.joined,
    'served', tickets.served,
    'no_shows', tickets.no_shows,
    'walk_aways', tickets.walk_aways,
    'no_show_rate', round(tickets.no_shows / tickets.decided, 4),
    'walk_away_rate', round(tickets.walk_aways / tickets.decided, 4),
    'average_wait_minutes', round(tickets.average_wait, 1),
    'median_wait_minutes', round(tickets.percentiles[1], 1),
    'p90_wait_minutes', round(tickets.percentiles[2], 1),
    'ratings', ratings.count,
    'average_stars', round(ratings.average, 2)
  );
end $$;
