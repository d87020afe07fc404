create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  display_name name_text not null,
  password_hash text,
  default_scoring_mode scoring_mode not null default 'checkbox',
  default_points half_points not null default 1 check (default_points between 0 and 100),
  created_at timestamptz not null default now()
);

-- A signed-in user's code is kept apart, so that a stranger who knows the address cannot replace it or use it up.
create table sign_in_codes (
  email text not null,
  purpose text not null check (purpose in ('signIn', 'confirm')),
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null,
  primary key (email, purpose)
);

create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash text not null unique,
  last_used_at timestamptz not null
);
create index on sign_ins (user_id);

-- How much of a limit has been used, where the limit must hold across processes.
create table allowances (
  key text primary key,
  -- Null for the limits before sign-in, which deleting an account must not reset.
  user_id uuid references users on delete cascade,
  used integer not null,
  resets_at timestamptz not null
);
create index on allowances (resets_at);
create index on allowances (user_id);
