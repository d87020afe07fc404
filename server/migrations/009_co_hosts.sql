create table invitations (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events on delete cascade,
  email text not null,
  accepted_by uuid references users on delete cascade,
  created_at timestamptz not null default now(),
  unique (event_id, email)
);
create index on invitations (email);
create index on invitations (accepted_by);

-- A token limited to one event. It ends with its invitation, or with the sign-in that accepted it.
create table co_host_tokens (
  token_hash text primary key,
  invitation_id uuid not null references invitations on delete cascade,
  sign_in_id uuid not null references sign_ins on delete cascade
);
create index on co_host_tokens (invitation_id);
create index on co_host_tokens (sign_in_id);
