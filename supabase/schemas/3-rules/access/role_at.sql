-- The caller's role at a branch, or null.
create function private.role_at(branch_id uuid) returns public.staff_role
language plpgsql stable security definer set search_path = '' as $$
#variable_conflict use_variable
begin
  if private.verified_email() is null then
    return null;
  end if;
  return (select s.role from public.staff_members s where s.branch_id = branch_id and s.user_id = auth.uid());
end $$;

-- For policies. API roles cannot name anything in this schema.
grant execute on function private.role_at to authenticated;
