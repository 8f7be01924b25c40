-- One day's tickets, as a report counts them, in one value, which no host's limit on rows can cut short.
-- Times are by the branch's clock.
create function public.export_tickets(branch_id uuid, day text) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  branch public.branches := private.owned_branch(branch_id);
  wanted date := private.parse_date(day);
  clock constant text := 'YYYY-MM-DD HH24:MI:SS';
begin
  return (
    select coalesce(jsonb_agg(exported order by r.joined_at, exported.number), '[]')
    from private.reported_tickets(branch_id, wanted, wanted) r, lateral (
      select r.day, t.number, t.display_name, t.party_size, t.note, t.source, r.outcome,
        to_char(t.joined_at at time zone branch.timezone, clock) as joined_at,
        to_char(t.first_called_at at time zone branch.timezone, clock) as called_at,
        to_char(t.closed_at at time zone branch.timezone, clock) as closed_at,
        t.quoted_minutes, round(r.wait_minutes::numeric, 1) as wait_minutes,
        round(r.service_minutes::numeric, 1) as service_minutes,
        (select u.email from auth.users u where u.id = r.called_by) as called_by,
        f.stars, f.comment
      from public.tickets t left join public.feedback f on f.ticket_id = t.id
      where t.id = r.id
      -- Keeps this a look-up for each ticket, however large the table.
      offset 0
    ) exported
  );
end $$;

grant execute on function public.export_tickets to authenticated;
