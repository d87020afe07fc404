-- The entries that stand now. Each kind fills only its own columns.
create table score_entries (
  id uuid not null default gen_random_uuid(),
  event_id uuid not null references events on delete cascade,
  key text collate "C" not null,
  kind text not null check (kind in ('answer', 'roundTotal', 'joker', 'adjustment', 'void', 'tieBreak')),
  team_id uuid,
  round_id uuid,
  question_id uuid,
  adjustment_id uuid,
  correct boolean,
  wager integer check (wager between 0 and 10),
  clue_index integer check (clue_index between 1 and 5),
  points half_points check (points between -1000 and 1000),
  reason text,
  voided boolean,
  guess double precision,
  op_id uuid not null,
  updated_at timestamptz not null,
  updated_by uuid references users on delete set null,
  device_id text,
  revision integer not null default 0,
  primary key (event_id, key),
  foreign key (event_id, team_id) references event_teams (event_id, team_id) on delete cascade,
  foreign key (event_id, round_id) references rounds (event_id, id) on delete cascade,
  foreign key (event_id, question_id) references event_questions on delete cascade
);
-- For merges and cascades, which would read a whole night for each team and question, and every night for a scorer.
create index on score_entries (team_id, event_id);
create index on score_entries (question_id, event_id);
create index on score_entries (updated_by);

-- Every edit and its outcome, only ever added to. A held edit gets another row when it is applied or discarded.
create table score_edits (
  event_id uuid not null references events on delete cascade,
  op_id uuid not null,
  revision integer not null,
  outcome text not null check (outcome in ('applied', 'superseded', 'held', 'rejected', 'discarded')),
  message text,
  team_id uuid,
  -- Null for a rejected edit, which may not be readable at all.
  entry json,
  updated_by uuid references users on delete set null,
  received_at timestamptz not null,
  primary key (event_id, op_id, revision)
);
create index on score_edits (updated_by);

-- Edits that change nothing until the event goes live or its owner decides.
create table held_edits (
  event_id uuid not null references events on delete cascade,
  op_id uuid not null,
  revision integer not null,
  held_for text not null check (held_for in ('notLive', 'closed', 'teamRemoved', 'roundDropped', 'unfit')),
  key text not null,
  team_id uuid,
  entry json not null,
  updated_by uuid references users on delete set null,
  primary key (event_id, op_id)
);

-- Where two scorers disagreed. Kept, so that one who was offline is told too.
create table score_clashes (
  event_id uuid not null references events on delete cascade,
  id text not null,
  revision integer not null,
  clash json not null,
  winner_id uuid references users on delete set null,
  loser_id uuid references users on delete set null,
  primary key (event_id, id)
);

-- Counts the changes to an event's scores, so that a device can ask for only those that it lacks. One that has not
-- reached `rebuilt_at`, when something was last taken away, is sent everything.
create table score_revisions (
  event_id uuid primary key references events on delete cascade,
  revision integer not null,
  rebuilt_at integer not null default 0
);

-- Triggers, because entries also go by cascade. Each joins events to leave alone one that is itself being deleted.
create function note_removed_entries() returns trigger language plpgsql as $$
begin
  update score_revisions set revision = revision + 1, rebuilt_at = revision + 1
  where event_id in (select events.id from removed join events on events.id = removed.event_id);
  return null;
end $$;
create trigger entries_removed after delete on score_entries
  referencing old table as removed for each statement execute function note_removed_entries();

create function note_moved_entry() returns trigger language plpgsql as $$
begin
  update score_revisions set revision = revision + 1, rebuilt_at = revision + 1 where event_id = new.event_id;
  return null;
end $$;
create trigger entry_moved after update on score_entries
  for each row when (new.revision = old.revision and new.team_id <> old.team_id) execute function note_moved_entry();

-- Teams that were taken off an event. Their late edits are held, where a stranger's are rejected.
create table departed_teams (
  event_id uuid not null references events on delete cascade,
  team_id uuid not null references teams on delete cascade,
  primary key (event_id, team_id)
);
create index on departed_teams (team_id);

create function note_departed_teams() returns trigger language plpgsql as $$
begin
  insert into departed_teams
  select event_id, team_id from removed join events on events.id = event_id join teams on teams.id = team_id
  on conflict do nothing;
  return null;
end $$;
create trigger teams_departed after delete on event_teams
  referencing old table as removed for each statement execute function note_departed_teams();
