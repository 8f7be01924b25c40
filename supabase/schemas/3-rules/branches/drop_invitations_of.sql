-- An unopened invitation, to someone or from them, would give back what they have just lost.
create function private.drop_invitations_of(branch_id uuid, user_id uuid) returns void
language plpgsql set search_path = '' as $$
#variable_conflict use_variable
begin
  delete from private.invitations i
  where i.branch_id = branch_id
    and (i.invited_by = user_id or i.email = (select lower(u.email) from auth.users u where u.id = user_id));
end $$;
