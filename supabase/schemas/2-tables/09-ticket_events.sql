-- Who did what to each ticket.
create table public.ticket_events (
  id bigint primary key generated always as identity,
  ticket_id uuid not null references public.tickets on delete cascade,
  action public.ticket_action not null,
  -- Null for a timer. No foreign keys: the record outlives accounts and counters.
  actor_id uuid,
  counter_id uuid,
  out_of_turn boolean not null,
  created_at timestamptz not null
);

create index on public.ticket_events (ticket_id);

alter table public.ticket_events enable row level security;
