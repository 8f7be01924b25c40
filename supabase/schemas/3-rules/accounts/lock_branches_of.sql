-- Locks the branch of each of these tickets, in id order so that two callers cannot deadlock.
create function private.lock_branches_of(ticket_ids uuid[]) returns void
language plpgsql set search_path = '' as $$
declare
  branch_id uuid;
begin
  for branch_id in select distinct t.branch_id from public.tickets t where t.id = any (ticket_ids) order by 1 loop
    perform private.lock_branch(branch_id);
  end loop;
end $$;
