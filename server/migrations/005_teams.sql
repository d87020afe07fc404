create table teams (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  name name_text not null,
  name_key text not null,
  search_key text not null,
  captain_nickname name_text,
  colour text not null check (colour ~* '^#[0-9a-f]{6}$'),
  -- Always the surviving team itself, never another merged one.
  merged_into_id uuid check (merged_into_id <> id),
  archived_at timestamptz,
  created_at timestamptz not null default now(),
  unique (owner_id, id),
  foreign key (owner_id, merged_into_id) references teams (owner_id, id) on delete cascade
);
create unique index teams_name on teams (owner_id, name_key) where merged_into_id is null;
create index on teams (merged_into_id) where merged_into_id is not null;
