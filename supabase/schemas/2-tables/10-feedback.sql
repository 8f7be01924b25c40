create table public.feedback (
  id uuid primary key default gen_random_uuid(),
  ticket_id uuid not null unique references public.tickets on delete cascade,
  branch_id uuid not null references public.branches on delete cascade,
  stars integer not null,
  comment text,
  created_at timestamptz not null
);

create index on public.feedback (branch_id, created_at);

alter table public.feedback enable row level security;
