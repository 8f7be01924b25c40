create function public.get_venue(join_code text default null, branch_id uuid default null) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  return private.venue_reply(
    private.find_branch(case when join_code is null then branch_id else private.branch_by_code(join_code) end)
  );
end $$;

grant execute on function public.get_venue to anon, authenticated;
