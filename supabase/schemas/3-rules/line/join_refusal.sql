-- Why a guest cannot join this line now, or null.
create function private.join_refusal(branch public.branches, line public.lines, in_hours boolean, waiting integer)
returns text
language plpgsql immutable set search_path = '' as $$
begin
  return case
    when not in_hours or branch.queue_state = 'closed' or branch.archived_at is not null then 'queue_closed'
    when branch.queue_state = 'paused' then 'queue_paused'
    when waiting >= line.waiting_cap then 'queue_full'
  end;
end $$;
