create table games (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  league_id uuid not null,
  division_id uuid not null,
  -- Empty in a playoff game until the round before it is decided.
  home_team_id uuid,
  away_team_id uuid check (away_team_id <> home_team_id),
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  venue text not null,
  venue_key text,
  status text not null default 'scheduled'
    check (status in ('scheduled', 'in_progress', 'final', 'cancelled', 'forfeit', 'postponed')),
  status_reason text,
  home_score int check (home_score >= 0),
  away_score int check (away_score >= 0),
  forfeited_by text check (forfeited_by in ('home', 'away', 'both')),
  is_playoff boolean not null default false,
  is_championship boolean not null default false,
  -- The staff's rating of each team, then the sportsmanship that settling derives.
  home_rating smallint,
  away_rating smallint,
  home_sportsmanship float8,
  away_sportsmanship float8,
  -- Rises with every change, so it also serves as a calendar's SEQUENCE.
  version int not null default 1,
  -- The score write that stands.
  score_version int,
  score_device text,
  score_made_at timestamptz,
  line_up_stored boolean not null default false,
  finished_at timestamptz,
  unique (school_id, id),
  check (status <> 'final' or (home_score is not null and away_score is not null)),
  check ((status = 'forfeit') = (forfeited_by is not null)),
  foreign key (school_id, league_id, division_id) references divisions (school_id, league_id, id),
  foreign key (school_id, league_id, home_team_id) references teams (school_id, league_id, id),
  foreign key (school_id, league_id, away_team_id) references teams (school_id, league_id, id),
  constraint venue_free exclude using gist (tstzrange(starts_at, ends_at) with &&, venue_key with =, school_id with =)
    where (status not in ('cancelled', 'postponed') and venue_key is not null) deferrable
);
create index on games (school_id, starts_at, id);
create index on games (division_id, starts_at, id);
create index on games (league_id, starts_at, id);
create index on games (home_team_id, starts_at);
create index on games (away_team_id, starts_at);
create index games_unfinished on games (school_id, status, starts_at) where status in ('scheduled', 'in_progress', 'postponed');

-- One row for each team in each game that holds a slot: a constraint on games cannot compare home with away.
create table team_slots (
  school_id uuid not null,
  game_id uuid not null,
  team_id uuid not null,
  during tstzrange not null,
  primary key (game_id, team_id),
  foreign key (school_id, game_id) references games (school_id, id) on delete cascade,
  constraint team_free exclude using gist (team_id with =, during with &&) deferrable
);

create function hold_team_slots() returns trigger language plpgsql set search_path from current as $$
begin
  delete from team_slots where game_id = new.id;
  insert into team_slots (school_id, game_id, team_id, during)
  select new.school_id, new.id, team_id, tstzrange(new.starts_at, new.ends_at)
  from unnest(array[new.home_team_id, new.away_team_id]) team_id
  where team_id is not null and new.status not in ('cancelled', 'postponed');
  return null;
end $$;

create trigger hold_new_slots after insert on games for each row execute function hold_team_slots();
create trigger hold_changed_slots after update on games for each row
  when (
    (old.home_team_id, old.away_team_id, old.starts_at, old.ends_at, old.status in ('cancelled', 'postponed'))
    is distinct from
    (new.home_team_id, new.away_team_id, new.starts_at, new.ends_at, new.status in ('cancelled', 'postponed'))
  )
  execute function hold_team_slots();

-- Everything about one player in one game. user_id is empty for a former player.
create table game_players (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  game_id uuid not null,
  team_id uuid not null,
  user_id uuid,
  -- Entered by staff. stat_values is empty without a stat line.
  checked_in boolean not null default false,
  stat_values jsonb,
  rating smallint check (rating between 1 and 5),
  -- Stored when the game first finishes.
  on_roster boolean not null default false,
  was_captain boolean not null default false,
  by_default boolean not null default false,
  -- Derived by settling. The game counts for the player exactly when result is set.
  result text check (result in ('win', 'loss', 'tie')),
  counted_values jsonb not null default '{}',
  points int not null default 0,
  fantasy float8 not null default 0,
  sportsmanship float8,
  league_id uuid,
  sport text,
  starts_at timestamptz,
  unique (game_id, user_id),
  foreign key (school_id, game_id) references games (school_id, id) on delete cascade,
  foreign key (school_id, team_id) references teams (school_id, id),
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete set null (user_id)
);
create index on game_players (user_id, starts_at);
create index on game_players (team_id);

create table lifetime_stats (
  school_id uuid not null,
  user_id uuid not null,
  sport text not null,
  games int not null,
  wins int not null,
  losses int not null,
  ties int not null,
  points int not null,
  fantasy float8 not null,
  totals jsonb not null,
  rated_games int not null,
  sportsmanship_avg float8,
  updated_at timestamptz not null,
  primary key (user_id, school_id, sport),
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
create index on lifetime_stats (school_id, sport);

-- Every score write, also those that lost a conflict.
create table score_writes (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  school_id uuid not null,
  game_id uuid not null,
  user_id uuid,
  change jsonb not null,
  applied boolean not null,
  conflict boolean not null,
  made_at timestamptz not null,
  foreign key (school_id, game_id) references games (school_id, id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete set null (user_id)
);
create index on score_writes (game_id, position);
create index on score_writes (user_id);
