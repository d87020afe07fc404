create table media (
  key uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  content_type text not null,
  width integer not null,
  height integer not null,
  bytes bytea not null,
  created_at timestamptz not null default now(),
  unique (owner_id, key)
);
