-- A misspelt field is refused, so that no change is silently lost.
create function private.require_fields(changes jsonb, known text[]) returns void
language plpgsql immutable set search_path = '' as $$
begin
  if jsonb_typeof(changes) is distinct from 'object' then
    raise 'invalid_input';
  elsif changes - known <> '{}' then
    raise 'unknown_field' using detail = (select string_agg(k, ', ') from jsonb_object_keys(changes - known) k);
  end if;
end $$;
