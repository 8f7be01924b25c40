create function public.remove_staff(branch_id uuid, user_id uuid, request_id text default null) returns void
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  branch public.branches := private.lock_branch_as('owner', branch_id);
begin
  if exists (select from public.businesses z where z.id = branch.business_id and z.owner_id = user_id) then
    raise 'cannot_remove_business_owner';
  end if;

  if private.is_new_request(request_id, 'remove_staff', branch_id) then
    delete from public.staff_members s where s.branch_id = branch_id and s.user_id = user_id;
    if not found then
      raise 'staff_not_found';
    end if;
    -- Or an unopened invitation, to them or from them, would let them straight back in.
    delete from private.invitations i
    where i.branch_id = branch_id
      and (i.invited_by = user_id or i.email = (select lower(u.email) from auth.users u where u.id = user_id));
    -- Their open console rereads, and is refused.
    perform private.publish(branch_id);
  end if;
end $$;

grant execute on function public.remove_staff to authenticated;
