-- Ends a business for good. It is out of reach at once, and the timed work erases what it held.
create function public.delete_business(business_id uuid, request_id text default null) returns void
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  branch_ids uuid[];
begin
  if not private.is_new_request(request_id, 'delete_business', business_id) then
    return;
  end if;
  perform private.lock_own_business(business_id);

  branch_ids := array(select b.id from public.branches b where b.business_id = business_id order by 1);
  perform private.lock_branch(branch_id) from unnest(branch_ids) branch_id;
  if exists (select from public.tickets t where t.branch_id = any (branch_ids) and t.closed_at is null) then
    raise 'guests_still_in_line';
  end if;

  update public.branches b set archived_at = private.now() where b.id = any (branch_ids);
  delete from private.invitations i where i.branch_id = any (branch_ids);
  delete from public.staff_members s where s.branch_id = any (branch_ids);
  update public.businesses z set owner_id = null where z.id = business_id;
end $$;

grant execute on function public.delete_business to authenticated;
