-- Locks a guest, then each branch where they hold a ticket, in id order so that nothing can deadlock.
create function private.lock_guest(user_id uuid) returns void
language plpgsql set search_path = '' as $$
#variable_conflict use_variable
declare
  branch_id uuid;
begin
  perform private.lock_user(user_id);
  for branch_id in
    select distinct t.branch_id from public.ticket_holders h join public.tickets t on t.id = h.ticket_id
    where h.user_id = user_id order by 1
  loop
    perform private.lock_branch(branch_id);
  end loop;
end $$;
