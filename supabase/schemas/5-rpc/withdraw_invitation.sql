create function public.withdraw_invitation(branch_id uuid, email text, request_id text default null) returns void
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
begin
  perform private.lock_branch_as('owner', branch_id);
  if private.is_new_request(request_id, 'withdraw_invitation', branch_id) then
    delete from private.invitations i where i.branch_id = branch_id and i.email = private.parse_email(email);
    -- It may have been taken up a moment ago, and the owner must not think that they are out.
    if not found then
      raise 'invitation_not_found';
    end if;
  end if;
end $$;

grant execute on function public.withdraw_invitation to authenticated;
