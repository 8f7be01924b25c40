create function public.get_venue(join_code text default null, branch_id uuid default null) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  wanted uuid := case when join_code is null then branch_id else private.branch_by_code(join_code) end;
  branch public.branches;
begin
  select * into branch from public.branches b where b.id = wanted;
  if not found then
    raise 'venue_not_found';
  end if;
  return private.venue_reply(branch);
end $$;

grant execute on function public.get_venue to anon, authenticated;
