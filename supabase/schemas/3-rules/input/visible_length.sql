-- Characters as a person counts them. Where it is unsure, it counts fewer.
create function private.visible_length(value text) returns integer
language plpgsql immutable set search_path = '' as $$
begin
  if octet_length(value) = length(value) then
    return length(value);
  end if;
  -- Accents, Hebrew and Arabic vowel marks, fillers, variation selectors, skin tones and flag tags.
  value := regexp_replace(value,
    '[\u00ad\u0300-\u036f\u0483-\u0489\u0591-\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u08ca-\u08ff'
    '\u115f-\u11ff\u17b4\u17b5\u180b-\u180f\u1dc0-\u1dff\u200c\u20d0-\u20ff\u2800\u3099\u309a\u3164\ufe00-\ufe2f\uffa0'
    '\U0001f3fb-\U0001f3ff\U000e0000-\U000e01ef]', '', 'g');
  -- Joiners, and the emoji that they attach to the one before.
  value := regexp_replace(value, '\u200d[\u2190-\u2bff\U0001f000-\U0001faff]?', '', 'g');
  -- A flag, or a syllable of the South and South-East Asian scripts.
  return length(regexp_replace(value, '[\U0001f1e6-\U0001f1ff]{2}|[\u0900-\u109f\u1780-\u1cff]{1,6}', 'x', 'g'));
end $$;
