-- Keys that every server process shares, generated at the first start.
create table secrets (
  name text primary key,
  value bytea not null
);

create domain name_text as text check (char_length(value) between 1 and 100);
create domain half_points as numeric(7, 1) check (value * 2 = trunc(value * 2));
create domain scoring_mode as text check (value in ('checkbox', 'manual'));
