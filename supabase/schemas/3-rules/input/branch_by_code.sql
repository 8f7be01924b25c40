create function private.branch_by_code(typed text) returns uuid
language plpgsql stable set search_path = '' as $$
declare
  code text := upper(replace(private.plain_token(typed), '-', ''));
begin
  return (select b.id from public.branches b where b.join_code = code);
end $$;
