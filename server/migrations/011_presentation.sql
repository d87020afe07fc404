-- A display: waiting for its code to be claimed, or paired with an event.
create table pairings (
  id uuid primary key default gen_random_uuid(),
  code text not null unique,
  secret_hash text not null unique,
  event_id uuid references events on delete cascade,
  claimed_at timestamptz check ((claimed_at is null) = (event_id is null)),
  expires_at timestamptz not null
);
create index on pairings (event_id);
create index on pairings (expires_at);

create table presentations (
  event_id uuid primary key references events on delete cascade,
  seq integer not null,
  slide_index integer not null,
  -- Finds the slide again when the deck has changed around it.
  slide_key text not null,
  revealed boolean not null,
  blanked boolean not null,
  standings_page integer,
  countdown jsonb,
  controller_id text,
  -- A controller that dropped. It gets control back unless another remote uses it first.
  absent_controller_id text
);

-- The sockets that each server process holds for an event. Processes write it again if it is lost.
create unlogged table room_presence (
  event_id uuid not null references events on delete cascade,
  process_id uuid not null,
  members jsonb not null,
  seen_at timestamptz not null default now(),
  primary key (event_id, process_id)
) with (fillfactor = 40);
