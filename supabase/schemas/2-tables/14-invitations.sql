create table private.invitations (
  branch_id uuid not null references public.branches on delete cascade,
  email text not null,
  role public.staff_role not null,
  invited_by uuid not null,
  expires_at timestamptz not null,
  primary key (branch_id, email)
);

create index on private.invitations (email);

alter table private.invitations enable row level security;
