-- The order in which "Call next" will call a line. Every position shown anywhere comes from here.
create function private.calling_order(line_id uuid, first_few integer default null)
returns table (ticket_id uuid, number integer, place numeric, "position" integer)
language plpgsql stable rows 20 set search_path = '' as $$
#variable_conflict use_variable
begin
  return query
    select t.id, t.number, t.place, (row_number() over (order by t.place, t.number rows unbounded preceding))::integer
    from public.tickets t
    where t.line_id = line_id and t.state = 'waiting'
    order by t.place, t.number
    limit first_few;
end $$;
