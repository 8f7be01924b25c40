create function private.parse_email(typed text) returns text
language plpgsql immutable set search_path = '' as $$
declare
  email text := lower(private.plain_token(typed));
begin
  if email is null or length(email) > 254 or email !~ '^[^@,;<>]+@[^@,;<>]+\.[^@,;<>.]+$' then
    raise 'invalid_email';
  end if;
  return email;
end $$;
