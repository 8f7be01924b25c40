-- 128 bits as base64url. One UUID holds only 122, and needing no extension keeps both hosts alike.
create function private.random_secret() returns text
language plpgsql set search_path = '' as $$
begin
  return translate(
    encode(substr(sha256(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid())), 1, 16), 'base64'),
    '+/=', '-_'
  );
end $$;
