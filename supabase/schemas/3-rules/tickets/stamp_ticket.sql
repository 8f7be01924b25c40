create function private.stamp_ticket() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if old.closed_at is not null and new.state <> old.state then
    raise 'ticket_finished';
  end if;
  -- The version that this transaction is about to publish.
  new.version := (select b.version + 1 from public.branches b where b.id = new.branch_id);
  return new;
end $$;

create trigger stamp_ticket before insert or update on public.tickets
for each row execute function private.stamp_ticket();
