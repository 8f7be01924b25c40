-- The outbox. A row is written in the transaction that makes its alert due.
create table private.alerts (
  id bigint primary key generated always as identity,
  ticket_id uuid not null references public.tickets on delete cascade,
  kind private.alert_kind not null,
  created_at timestamptz not null,
  sent_at timestamptz,
  -- Set when the ticket moved on before the alert went out.
  dropped_at timestamptz
);

create index on private.alerts (ticket_id);

alter table private.alerts enable row level security;
