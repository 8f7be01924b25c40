-- Lets an anonymous guest's tickets follow them into an account.
create table private.handovers (
  user_id uuid primary key references auth.users on delete cascade,
  token text not null unique,
  expires_at timestamptz not null
);

alter table private.handovers enable row level security;
