-- Ten characters, with none that look alike.
create function private.random_join_code() returns text
language sql set search_path = '' as $$
  select string_agg(
    substr('23456789ABCDEFGHJKLMNPQRSTUVWXYZ', get_byte(uuid_send(gen_random_uuid()), 0) % 32 + 1, 1), ''
  )
  from generate_series(1, 10)
$$;
