-- Numbers arrive as text, so that any digits work and a bad one gets its field's own refusal.
create function private.parse_number(typed text, lowest integer, highest integer, refusal text) returns integer
language plpgsql immutable set search_path = '' as $$
declare
  digits text := substring(private.plain_token(typed) from '^\+?([0-9]{1,9})$');
begin
  -- "1 2" is not twelve.
  if digits is null or typed ~ '\S\s+\S' or digits::integer not between lowest and highest then
    raise '%', refusal;
  end if;
  return digits::integer;
end $$;
