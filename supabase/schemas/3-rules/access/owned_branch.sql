-- For reading what only a branch's owners may see.
create function private.owned_branch(branch_id uuid) returns public.branches
language plpgsql stable set search_path = '' as $$
declare
  branch public.branches;
begin
  perform private.allow_if(private.role_at(branch_id) = 'owner');
  select * into branch from public.branches b where b.id = branch_id;
  return branch;
end $$;
