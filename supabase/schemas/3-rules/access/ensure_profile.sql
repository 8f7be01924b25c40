create function private.ensure_profile() returns void
language plpgsql set search_path = '' as $$
begin
  insert into public.profiles (id, created_at) values (auth.uid(), private.now()) on conflict do nothing;
end $$;
