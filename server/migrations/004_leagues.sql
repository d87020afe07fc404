create table leagues (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  name name_text not null,
  season_start date not null,
  season_end date not null check (season_end >= season_start),
  ranking_rule text not null check (ranking_rule in ('totalPoints', 'placementPoints')),
  status text not null default 'active' check (status in ('active', 'archived')),
  best_of integer check (best_of > 0),
  place_points double precision[],
  attendance_points half_points not null default 0,
  public_slug text unique,
  published_at timestamptz,
  created_at timestamptz not null default now(),
  unique (owner_id, id)
);
