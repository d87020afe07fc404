-- A digest of everything that a night's graphic shows. It has no row until the event is completed.
create view results_versions as
select events.id as event_id, left(md5(row(
  title, venue_name, starts_at at time zone 'UTC', time_zone, tie_break_answer,
  array(select guess from score_entries where event_id = events.id and key like 'tieBreak:%' order by key),
  array(
    select row(name, colour, rank, total) from event_results join teams on teams.id = team_id
    where event_id = events.id order by team_id
  )
)::text), 16) as version
from events
where status = 'completed';

-- The latest graphic of each format. One whose version is no longer the night's is never shown.
create table share_assets (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null,
  event_id uuid not null,
  image_key uuid not null,
  format text not null check (format in ('square', 'story')),
  description text not null,
  -- Whether the host wrote the description. One from the template is written afresh, as the next date may be known by then.
  edited boolean not null,
  results_version text not null,
  created_at timestamptz not null default now(),
  unique (event_id, format),
  foreign key (owner_id, event_id) references events (owner_id, id) on delete cascade,
  foreign key (owner_id, image_key) references media (owner_id, key) on delete cascade
);
create index on share_assets (image_key);

create view current_share_assets as
select share_assets.*
from share_assets join results_versions using (event_id)
where results_version = version;

-- A stamp changes with any row that a table or a page is drawn from, so it is the key that they are cached under. xmin
-- is the transaction that last wrote a row, and a night's results are all written anew whenever its scores change.
-- Stamps are read on every request, so they are PL/pgSQL, which keeps its plans.
create function season_stamp(league uuid) returns text language plpgsql stable as $$
begin
  return (
    select md5(row(
      id, xmin,
      array(select teams.xmin from teams where teams.owner_id = leagues.owner_id order by teams.id),
      array(
        select row(events.xmin, (select event_results.xmin from event_results where event_id = events.id order by team_id limit 1))
        from events where league_id = league order by events.id
      )
    )::text)
    from leagues where id = league
  );
end $$;

-- A page has a stamp only while it is published.
create function results_page_stamp(slug text) returns table (id uuid, writes text) language plpgsql stable as $$
begin
  return query
  select events.id, md5(row(
    events.xmin,
    (select leagues.xmin from leagues where leagues.id = league_id),
    array(select rounds.xmin from rounds where event_id = events.id order by index),
    array(select share_assets.xmin from share_assets where event_id = events.id order by format),
    array(
      select row(event_results.xmin, (select teams.xmin from teams where teams.id = team_id))
      from event_results where event_id = events.id order by team_id
    )
  )::text)
  from events
  where public_slug = slug and published_at is not null and status = 'completed';
end $$;

create function league_page_stamp(slug text, moment timestamptz)
returns table (id uuid, writes text, next_event_id uuid) language plpgsql stable as $$
begin
  return query
  select leagues.id, season_stamp(leagues.id), (
    select events.id from events
    where league_id = leagues.id and events.status = 'scheduled' and starts_at > moment
    order by starts_at limit 1
  )
  from leagues
  where leagues.public_slug = slug and leagues.published_at is not null;
end $$;

-- How each question of a completed night fared, so that a page of the bank need not count raw scores.
create table question_results (
  event_id uuid not null,
  question_id uuid not null,
  "right" integer not null check ("right" between 0 and teams),
  teams integer not null check (teams > 0),
  primary key (event_id, question_id),
  foreign key (event_id, question_id) references event_questions on delete cascade
);
