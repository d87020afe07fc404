create table questions (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  -- What a search looks in. A trigram index would triple the cost of an import, so a search scans the owner's bank,
  -- which is bounded. That is quickest with the column early in the row.
  search_text text not null,
  type text not null check (type in ('standard', 'multipleChoice', 'bet', 'cascading')),
  prompt text not null check (char_length(prompt) between 1 and 500),
  answer text not null check (char_length(answer) between 1 and 500),
  alternatives text[] not null default '{}',
  options text[] not null default '{}',
  clues text[] not null default '{}',
  image_key uuid,
  category name_text not null,
  difficulty integer not null check (difficulty between 1 and 5),
  tags text[] not null default '{}',
  status text not null default 'unverified' check (status in ('unverified', 'verified', 'flagged')),
  ai_note text,
  source text not null default 'manual' check (source in ('manual', 'ai', 'import')),
  source_note text,
  -- The import that brought the question, so that it can be undone.
  import_id uuid,
  -- Equal for prompts that ask the same thing.
  prompt_hash uuid not null,
  created_at timestamptz not null default now(),
  -- Keeps the questions of one import in their file's order.
  arrival bigint generated always as identity,
  updated_at timestamptz not null default now(),
  unique (owner_id, id),
  foreign key (owner_id, image_key) references media (owner_id, key),
  check (case when type = 'multipleChoice' then cardinality(options) between 2 and 6 and answer = any (options)
              else options = '{}' end),
  check (case when type = 'cascading' then cardinality(clues) between 2 and 5 else clues = '{}' end)
);
create index on questions (owner_id, created_at desc, arrival);
create index on questions (owner_id, prompt_hash);
create index on questions (import_id) where import_id is not null;
create index on questions (image_key) where image_key is not null;
