create function public.add_branch(business_id uuid, branch jsonb, request_id text default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  request record;
begin
  perform private.lock_own_business(business_id);
  request := private.claim_request(request_id, 'add_branch', business_id, gen_random_uuid());
  if not request.is_repeat then
    perform private.open_branch(request.result_id, business_id, branch, null);
  end if;
  return private.branch_reply(request.result_id);
end $$;

grant execute on function public.add_branch to authenticated;
