-- Erases the caller. Their visits stay in each venue's figures, with nothing to say whose they were.
create function public.delete_account() returns void
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  user_id uuid := auth.uid();
  ticket public.tickets;
  branch_ids uuid[];
begin
  perform private.lock_guest(user_id);
  if exists (select from public.businesses z where z.owner_id = user_id) then
    raise 'owns_business';
  end if;

  for ticket in select * from public.tickets t where t.guest_id = user_id and t.closed_at is null loop
    perform private.end_ticket(ticket, 'left');
  end loop;
  with erased as (
    update public.tickets t set display_name = null, note = null, secret = null, guest_id = null
    where t.guest_id = user_id returning t.branch_id, t.closed_at
  )
  select array_agg(distinct e.branch_id) into branch_ids from erased e where e.closed_at > private.bring_back_since();
  -- A console may still be showing the name under Missed.
  perform private.publish(branch_id) from unnest(branch_ids) branch_id;

  update public.feedback f set comment = null where f.author_id = user_id;
  delete from private.invitations i where i.invited_by = user_id or i.email = private.verified_email();
  perform private.drop_user(user_id);
end $$;

grant execute on function public.delete_account to authenticated;
