create function private.stamp_ticket() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  is_archived boolean;
begin
  if old.closed_at is not null and new.state <> old.state then
    raise 'ticket_finished';
  end if;
  -- The version that this transaction is about to publish.
  select b.version + 1, b.archived_at is not null into new.version, is_archived from public.branches b where b.id = new.branch_id;
  if is_archived and new.closed_at is null then
    raise 'branch_archived';
  end if;
  return new;
end $$;

create trigger stamp_ticket before insert or update on public.tickets
for each row execute function private.stamp_ticket();
