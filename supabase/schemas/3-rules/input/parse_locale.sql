-- Takes a full tag such as ar-SA too.
create function private.parse_locale(typed text) returns public.locale
language plpgsql stable set search_path = '' as $$
begin
  return private.parse_choice(
    regexp_replace(coalesce(typed, 'en'), '[-_].*', ''), enum_range(null::public.locale)::text[], 'invalid_locale'
  );
end $$;
