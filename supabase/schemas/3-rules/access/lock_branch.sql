-- Changes to one branch run one at a time. Read its tickets and the clock only after this.
create function private.lock_branch(branch_id uuid) returns public.branches
language plpgsql set search_path = '' as $$
declare
  branch public.branches;
begin
  select * into branch from public.branches b where b.id = branch_id for no key update;
  return branch;
end $$;
