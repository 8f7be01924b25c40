-- A name as a search sees it: without case, accents, vowel marks or spaces, and with one form of each Arabic letter.
create function private.searchable(name text) returns text
language plpgsql immutable set search_path = '' as $$
begin
  return lower(translate(
    regexp_replace(normalize(private.plain_token(name), nfd), '[\u0300-\u036f\u0640\u064b-\u065f\u0670]', '', 'g'),
    'ةىیکٱ', 'هييكا'
  ));
end $$;
