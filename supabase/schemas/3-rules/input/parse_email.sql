-- Only addresses that can sign in. A space inside one is a slip that could invite a stranger.
create function private.parse_email(typed text) returns text
language plpgsql immutable set search_path = '' as $$
declare
  email text := lower(private.plain_token(typed));
begin
  if email is null or length(email) > 254 or typed ~ '\w\s+\w'
    or email !~ '^[a-z0-9.!#$%&''*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$'
  then
    raise 'invalid_email';
  end if;
  return email;
end $$;
