-- With no line named, takes whichever line's head has waited longest. Null when nobody is waiting.
create function public.call_next(
  branch_id uuid, line_id uuid default null, counter_id uuid default null, request_id text default null
) returns jsonb
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
  head_id uuid;
  request record;
begin
  perform private.lock_branch_as('staff', branch_id);
  if line_id is not null then
    perform private.find_line(branch_id, line_id);
  end if;

  select head.ticket_id into head_id
  from public.lines l, private.calling_order(l.id, 1) head
  where l.branch_id = branch_id and l.id = coalesce(line_id, l.id)
  order by head.place limit 1;

  request := private.claim_request(request_id, 'call_next', branch_id, head_id);
  if not request.is_repeat then
    perform private.start_call(t, counter_id) from public.tickets t where t.id = head_id;
  end if;
  return private.ticket_reply(request.result_id);
end $$;

grant execute on function public.call_next to authenticated;
