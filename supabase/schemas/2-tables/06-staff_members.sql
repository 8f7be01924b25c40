create table public.staff_members (
  branch_id uuid not null references public.branches on delete cascade,
  user_id uuid not null references public.profiles on delete cascade,
  role public.staff_role not null,
  added_at timestamptz not null,
  primary key (branch_id, user_id)
);

create index on public.staff_members (user_id);

alter table public.staff_members enable row level security;
