create function private.lock_own_business(business_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform from public.businesses z where z.id = business_id and z.owner_id = auth.uid() for update;
  perform private.allow_if(found and private.verified_email() is not null);
end $$;
