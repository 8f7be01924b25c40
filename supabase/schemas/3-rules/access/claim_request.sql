-- Records that this request is about to produce `result_id`. For a repeat, gives the first result instead.
-- A refusal rolls the claim back, so a refused request may be tried again.
create function private.claim_request(
  request_id text, action text, subject_id uuid, inout result_id uuid default null, out is_repeat boolean
)
language plpgsql set search_path = '' as $$
#variable_conflict use_variable
declare
  earlier private.requests;
begin
  is_repeat := false;
  if request_id is null then
    return;
  elsif length(request_id) not between 1 and 100 then
    raise 'invalid_request_id';
  end if;

  insert into private.requests values (auth.uid(), request_id, action, subject_id, result_id, private.now())
  on conflict do nothing;
  if found then
    return;
  end if;

  select * into earlier from private.requests r where r.user_id = auth.uid() and r.request_id = request_id;
  if (earlier.action, earlier.subject_id) is distinct from (action, subject_id) then
    raise 'request_id_reused';
  end if;
  is_repeat := true;
  result_id := earlier.result_id;
end $$;
