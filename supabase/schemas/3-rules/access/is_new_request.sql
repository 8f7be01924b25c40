-- For changes whose result is their own subject.
create function private.is_new_request(request_id text, action text, subject_id uuid) returns boolean
language plpgsql set search_path = '' as $$
begin
  return not (private.claim_request(request_id, action, subject_id)).is_repeat;
end $$;
