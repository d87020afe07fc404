create table events (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  league_id uuid,
  title name_text not null,
  venue_name name_text not null,
  starts_at timestamptz not null,
  time_zone text not null default 'UTC',
  scoring_mode scoring_mode not null,
  default_points half_points not null check (default_points between 0 and 100),
  status text not null default 'draft'
    check (status in ('draft', 'scheduled', 'live', 'scoringClosed', 'completed', 'cancelled')),
  answer_after_each_question boolean not null default false,
  tie_break_prompt text,
  tie_break_answer double precision,
  -- When it first went live. Its rounds, questions and points are fixed from then on.
  locked_at timestamptz,
  public_slug text unique,
  published_at timestamptz,
  created_at timestamptz not null default now(),
  unique (owner_id, id),
  foreign key (owner_id, league_id) references leagues (owner_id, id) on delete set null (league_id)
);
create index on events (owner_id, starts_at);
create index on events (league_id);

create table rounds (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events on delete cascade,
  index integer not null check (index >= 0),
  title name_text not null,
  points_per_question half_points check (points_per_question between 0 and 100),
  show_standings boolean not null default true,
  break_after boolean not null default false,
  -- How the round was last filled, or what it held on the night that it was copied from.
  usual_count integer check (usual_count >= 0),
  usual_category name_text,
  unique (event_id, id),
  unique (event_id, index) deferrable initially deferred
);

create table event_questions (
  owner_id uuid not null,
  event_id uuid not null,
  round_id uuid not null,
  position integer not null check (position >= 0),
  question_id uuid not null,
  -- The same id while the question is in the bank. A played night outlives it, on its own copy.
  bank_question_id uuid check (bank_question_id = question_id),
  copy jsonb,
  copy_image_key uuid,
  correction text,
  primary key (event_id, question_id),
  foreign key (owner_id, event_id) references events (owner_id, id) on delete cascade,
  foreign key (event_id, round_id) references rounds (event_id, id) on delete cascade,
  foreign key (owner_id, bank_question_id) references questions (owner_id, id) on delete set null (bank_question_id),
  foreign key (owner_id, copy_image_key) references media (owner_id, key) deferrable initially deferred
);
create index on event_questions (bank_question_id);
create index on event_questions (copy_image_key) where copy_image_key is not null;

create table event_teams (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null,
  event_id uuid not null,
  team_id uuid not null,
  table_label name_text,
  -- Check-in order, which the scoring screens keep.
  arrival bigint generated always as identity,
  unique (event_id, team_id),
  foreign key (owner_id, event_id) references events (owner_id, id) on delete cascade,
  -- Deferred, so that deleting an account may remove its teams before its events.
  foreign key (owner_id, team_id) references teams (owner_id, id) deferrable initially deferred
);
create index on event_teams (team_id);

-- Each team's result of a completed event. League standings are read from here.
create table event_results (
  event_id uuid not null,
  team_id uuid not null,
  rank integer not null check (rank > 0),
  total numeric not null,
  primary key (event_id, team_id),
  foreign key (event_id, team_id) references event_teams (event_id, team_id) on delete cascade
);
create index on event_results (team_id);
