-- One tidy line of text, or null when nothing visible was typed.
create function private.parse_text(typed text, max_length integer, too_long text) returns text
language plpgsql immutable set search_path = '' as $$
declare
  -- No real character takes more code points than this.
  longest_character constant integer := 12;
  tidy text;
  seen integer;
begin
  if length(typed) > max_length * longest_character then
    raise '%', too_long;
  end if;
  -- Direction controls could reorder the text around a name.
  tidy := regexp_replace(typed, '[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff\ufff9-\ufffb]', '', 'g');
  tidy := regexp_replace(tidy, '[\u0001-\u0020\u007f-\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000]+', ' ', 'g');
  tidy := btrim(tidy);
  -- normalize() takes seconds on a long run of accents.
  if length(tidy) <= 500 then
    tidy := normalize(tidy, nfc);
  end if;
  seen := private.visible_length(tidy);
  if seen > max_length then
    raise '%', too_long;
  end if;
  return case when private.visible_length(replace(tidy, ' ', '')) > 0 then tidy end;
end $$;
