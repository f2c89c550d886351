create table team_follows (
  school_id uuid not null,
  team_id uuid not null,
  user_id uuid not null,
  created_at timestamptz not null,
  primary key (team_id, user_id),
  foreign key (school_id, team_id) references teams (school_id, id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
create index on team_follows (user_id);

-- sent_result is the last result sent to followers, so a game that is settled twice alerts them once.
create table result_alerts (
  game_id uuid primary key,
  school_id uuid not null,
  is_pending boolean not null default true,
  sent_result text,
  foreign key (school_id, game_id) references games (school_id, id) on delete cascade
);
create index result_alerts_pending on result_alerts (school_id) where is_pending;

create table picks (
  school_id uuid not null,
  league_id uuid not null,
  game_id uuid not null,
  user_id uuid not null,
  team_id uuid not null,
  picked_at timestamptz not null,
  -- Derived by settling. Null until the game is final, and for a void pick.
  is_correct boolean,
  primary key (game_id, user_id),
  foreign key (school_id, game_id) references games (school_id, id) on delete cascade,
  foreign key (school_id, league_id, team_id) references teams (school_id, league_id, id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
create index on picks (user_id, picked_at, game_id);
create index on picks (league_id, team_id);

-- The player-of-the-game vote of a final game.
create table game_polls (
  game_id uuid primary key,
  school_id uuid not null,
  closes_at timestamptz not null,
  is_announced boolean not null default false,
  is_counted boolean not null default false,
  unique (school_id, game_id),
  foreign key (school_id, game_id) references games (school_id, id) on delete cascade
);
create index game_polls_uncounted on game_polls (closes_at) where not is_counted;

create table game_votes (
  school_id uuid not null,
  game_id uuid not null,
  voter_id uuid not null,
  nominee_id uuid not null check (nominee_id <> voter_id),
  primary key (game_id, voter_id),
  foreign key (school_id, game_id) references game_polls (school_id, game_id) on delete cascade,
  foreign key (school_id, voter_id) references enrollments (school_id, user_id) on delete cascade,
  foreign key (school_id, nominee_id) references enrollments (school_id, user_id) on delete cascade
);
create index on game_votes (voter_id);
create index on game_votes (nominee_id);

-- The winners of a counted poll. A tie gives a game several rows.
create table players_of_the_game (
  school_id uuid not null,
  game_id uuid not null,
  user_id uuid not null,
  vote_count int not null,
  awarded_at timestamptz not null,
  primary key (game_id, user_id),
  foreign key (school_id, game_id) references game_polls (school_id, game_id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
create index on players_of_the_game (user_id);

-- A preview finds a team's earlier seasons by its name.
create index teams_by_school_and_name on teams (school_id, search_name);
