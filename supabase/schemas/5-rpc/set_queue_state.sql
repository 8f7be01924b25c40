create function public.set_queue_state(branch_id uuid, state text, request_id text default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  return public.update_branch(branch_id, jsonb_build_object('queue_state', state), request_id);
end $$;

grant execute on function public.set_queue_state to authenticated;
