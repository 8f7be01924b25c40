-- A typed number, time or code, with Western digits and without spaces or direction marks.
create function private.plain_token(typed text) returns text
language plpgsql immutable set search_path = '' as $$
begin
  -- normalize() takes seconds on a long run of accents. No caller accepts this mark, and each has its own refusal.
  if length(typed) > 300 then
    return '?';
  end if;
  return translate(
    regexp_replace(normalize(typed, nfkc), '[\s\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]', '', 'g'),
    '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹٫', '01234567890123456789.'
  );
end $$;
