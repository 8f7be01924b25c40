-- Every branch has a main line, which needs no name of its own.
create table public.lines (
  id uuid primary key default gen_random_uuid(),
  branch_id uuid not null references public.branches on delete cascade,
  is_main boolean not null default false,
  name_en text,
  name_ar text,
  -- Null follows the branch's setting.
  service_minutes integer,
  waiting_cap integer not null default 500 check (waiting_cap between 1 and 5000),
  -- Kept up as guests are served, so that a quote reads no history.
  measured_service_minutes numeric,
  created_at timestamptz not null
);

create index on public.lines (branch_id);
create unique index on public.lines (branch_id) where is_main;

alter table public.lines enable row level security;
