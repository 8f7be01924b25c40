create function private.stars_of(ticket_id uuid) returns integer
language plpgsql stable set search_path = '' as $$
#variable_conflict use_variable
begin
  return (select f.stars from public.feedback f where f.ticket_id = ticket_id);
end $$;
