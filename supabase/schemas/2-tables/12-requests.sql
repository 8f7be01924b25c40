-- Changes already made, so that a retry does not make them twice.
create table private.requests (
  user_id uuid not null,
  request_id text not null,
  action text not null,
  subject_id uuid,
  result_id uuid,
  created_at timestamptz not null,
  primary key (user_id, request_id)
);

create index on private.requests (created_at);

alter table private.requests enable row level security;
