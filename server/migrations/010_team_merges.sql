-- Rounds in which a merge kept the surviving team's marks. A late edit of one for the merged team is held.
create table dropped_rounds (
  team_id uuid not null references teams on delete cascade,
  round_id uuid not null references rounds on delete cascade,
  primary key (team_id, round_id)
);
create index on dropped_rounds (round_id);
