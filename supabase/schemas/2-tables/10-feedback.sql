create table public.feedback (
  id uuid primary key default gen_random_uuid(),
  ticket_id uuid not null unique references public.tickets on delete cascade,
  branch_id uuid not null references public.branches on delete cascade,
  -- Any holder may rate, and their comment goes when their account does.
  author_id uuid references auth.users on delete set null,
  stars integer not null,
  comment text,
  created_at timestamptz not null
);

create index on public.feedback (branch_id, created_at);
create index on public.feedback (author_id);

alter table public.feedback enable row level security;
