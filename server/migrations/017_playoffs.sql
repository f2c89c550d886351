create table brackets (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  league_id uuid not null,
  created_at timestamptz not null,
  unique (school_id, id),
  foreign key (school_id, league_id) references leagues (school_id, id) on delete cascade
);
create index on brackets (league_id);

alter table divisions
  add column bracket_id uuid,
  add foreign key (school_id, bracket_id) references brackets (school_id, id) on delete set null (bracket_id);
create index on divisions (bracket_id) where bracket_id is not null;

create table bracket_seeds (
  school_id uuid not null,
  bracket_id uuid not null,
  seed smallint not null check (seed between 1 and 64),
  team_id uuid not null unique,
  primary key (bracket_id, seed),
  foreign key (school_id, bracket_id) references brackets (school_id, id) on delete cascade,
  foreign key (school_id, team_id) references teams (school_id, id)
);

-- round counts from 1 and position from 0. The winner plays next at (round + 1, position / 2). A bye has no row.
create table bracket_games (
  game_id uuid primary key,
  school_id uuid not null,
  bracket_id uuid not null,
  round smallint not null,
  position smallint not null,
  -- The bracket itself recorded the game's forfeit, because one side has no team or a withdrawn one.
  is_walkover boolean not null default false,
  unique (bracket_id, round, position),
  foreign key (school_id, bracket_id) references brackets (school_id, id) on delete cascade,
  foreign key (school_id, game_id) references games (school_id, id)
);
