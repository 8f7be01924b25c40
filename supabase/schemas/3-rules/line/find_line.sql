-- The branch's main line, unless another of its lines is named.
create function private.find_line(branch_id uuid, line_id uuid) returns public.lines
language plpgsql stable set search_path = '' as $$
#variable_conflict use_variable
declare
  line public.lines;
begin
  select * into line from public.lines l where l.branch_id = branch_id and coalesce(l.id = line_id, l.is_main);
  if not found then
    raise 'line_not_found';
  end if;
  return line;
end $$;
