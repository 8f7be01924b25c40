create function private.parse_choice(typed text, choices text[], refusal text) returns text
language plpgsql immutable set search_path = '' as $$
declare
  choice text := lower(private.plain_token(typed));
begin
  if choice is null or choice <> all (choices) then
    raise '%', refusal;
  end if;
  return choice;
end $$;
