-- Posters with the old code stop working. Those already in line keep their places.
create function public.replace_join_code(branch_id uuid, request_id text default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_branch_as('owner', branch_id);
  if private.is_new_request(request_id, 'replace_join_code', branch_id) then
    update public.branches b set join_code = private.random_join_code() where b.id = branch_id;
    perform private.publish(branch_id);
  end if;
  return private.branch_reply(branch_id);
end $$;

grant execute on function public.replace_join_code to authenticated;
