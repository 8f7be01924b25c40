-- Erases a deleted business a little at a time, since years of tickets would outlast a request's time limit.
create function private.purge_deleted_business() returns void
language plpgsql set search_path = '' as $$
declare
  deleted_id uuid := (select z.id from public.businesses z where z.owner_id is null limit 1);
  branch_ids uuid[];
begin
  if deleted_id is null then
    return;
  end if;

  branch_ids := array(select b.id from public.branches b where b.business_id = deleted_id);
  delete from public.tickets t
  where t.id = any (array(select batch.id from public.tickets batch where batch.branch_id = any (branch_ids) limit 1000));
  if not found then
    delete from public.businesses z where z.id = deleted_id;
  end if;
end $$;
