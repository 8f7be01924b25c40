create function private.find_branch(branch_id uuid) returns public.branches
language plpgsql stable set search_path = '' as $$
declare
  branch public.branches;
begin
  select * into branch from public.branches b where b.id = branch_id and b.archived_at is null;
  if not found then
    raise 'venue_not_found';
  end if;
  return branch;
end $$;
