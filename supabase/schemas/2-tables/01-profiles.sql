-- Made when someone first takes a role in a business. Guests need none.
create table public.profiles (
  id uuid primary key references auth.users on delete cascade,
  display_name text,
  locale public.locale not null default 'en',
  created_at timestamptz not null
);

alter table public.profiles enable row level security;
