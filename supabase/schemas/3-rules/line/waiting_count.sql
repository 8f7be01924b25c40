create function private.waiting_count(line_id uuid) returns integer
language plpgsql stable set search_path = '' as $$
#variable_conflict use_variable
begin
  return (select count(*) from public.tickets t where t.line_id = line_id and t.state = 'waiting');
end $$;
