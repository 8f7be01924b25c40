create table public.businesses (
  id uuid primary key default gen_random_uuid(),
  -- Null once it has been deleted, until the timed work has erased it.
  owner_id uuid references public.profiles,
  name text not null,
  created_at timestamptz not null
);

create index on public.businesses (owner_id);

alter table public.businesses enable row level security;
