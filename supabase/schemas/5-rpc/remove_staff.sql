create function public.remove_staff(branch_id uuid, user_id uuid, request_id text default null) returns void
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
begin
  perform private.require_removable_owner(private.lock_branch_as('owner', branch_id), user_id);
  if private.is_new_request(request_id, 'remove_staff', branch_id) then
    perform private.drop_invitations_of(branch_id, user_id);
    delete from public.staff_members s where s.branch_id = branch_id and s.user_id = user_id;
    if not found then
      raise 'staff_not_found';
    end if;
    -- Their open console rereads, and is refused.
    perform private.publish(branch_id);
  end if;
end $$;

grant execute on function public.remove_staff to authenticated;
