create function public.set_staff_role(branch_id uuid, user_id uuid, role text, request_id text default null) returns void
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  branch public.branches := private.lock_branch_as('owner', branch_id);
  wanted public.staff_role := private.parse_choice(role, '{owner,staff}', 'invalid_role');
begin
  if private.is_new_request(request_id, 'set_staff_role', branch_id) then
    if wanted = 'staff' then
      perform private.require_removable_owner(branch, user_id);
      perform private.drop_invitations_of(branch_id, user_id);
    end if;
    update public.staff_members s set role = wanted where s.branch_id = branch_id and s.user_id = user_id;
    if not found then
      raise 'staff_not_found';
    end if;
    perform private.publish(branch_id);
  end if;
end $$;

grant execute on function public.set_staff_role to authenticated;
