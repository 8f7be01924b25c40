-- The business's owner is an owner of each of its branches, so no branch is ever left without one.
create function private.require_removable_owner(branch public.branches, user_id uuid) returns void
language plpgsql stable set search_path = '' as $$
begin
  if exists (select from public.businesses z where z.id = branch.business_id and z.owner_id = user_id) then
    raise 'cannot_remove_business_owner';
  end if;
end $$;
