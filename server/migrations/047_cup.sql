alter table groups add column is_archived boolean not null default false;
create unique index groups_unique_name on groups (school_id, lower(name));

-- A team's affiliation is pending while neither group_approved nor group_declined is set.
alter table teams add column group_declined boolean not null default false;
create index teams_pending_affiliation on teams (school_id, created_at, id)
  where group_id is not null and not group_approved and not group_declined;

-- One points table for each cup year, so that editing this year's leaves earlier cups unchanged.
-- year is the calendar year in which the academic year starts.
create table cup_tables (
  school_id uuid not null references schools,
  year int not null,
  points jsonb not null,
  primary key (school_id, year)
);

-- Derived from games: one row for each approved team that has played.
create table cup_entries (
  team_id uuid primary key,
  school_id uuid not null,
  year int not null,
  league_id uuid not null,
  group_id uuid not null,
  points int not null,
  wins int not null,
  losses int not null,
  ties int not null,
  is_champion boolean not null,
  -- True for the group's best team in the league, the only one whose points count.
  is_counted boolean not null,
  unique (school_id, team_id),
  foreign key (school_id, league_id, team_id) references teams (school_id, league_id, id) on delete cascade,
  foreign key (school_id, group_id) references groups (school_id, id)
);
create index on cup_entries (school_id, year);
create index on cup_entries (league_id);
create index on cup_entries (group_id, year);

-- Derived from games: the lines that sum to cup_entries.points.
create table cup_points (
  school_id uuid not null,
  team_id uuid not null,
  game_id uuid not null,
  kind text not null check (kind in ('entry', 'win', 'tie', 'loss', 'forfeit', 'champion', 'runnerUp')),
  points int not null,
  primary key (team_id, game_id, kind),
  foreign key (school_id, team_id) references cup_entries (school_id, team_id) on delete cascade,
  foreign key (school_id, game_id) references games (school_id, id) on delete cascade
);
create index on cup_points (game_id);

create table cup_adjustments (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  year int not null,
  group_id uuid not null,
  points int not null check (points <> 0),
  reason text not null,
  created_at timestamptz not null,
  foreign key (school_id, group_id) references groups (school_id, id)
);
create index on cup_adjustments (school_id, year);
create index on cup_adjustments (group_id, year);

-- Derived from cup_entries and cup_adjustments. Groups with equal points share a rank.
create table cup_totals (
  school_id uuid not null,
  year int not null,
  group_id uuid not null,
  rank int not null,
  points int not null,
  adjustment_points int not null,
  league_count int not null,
  title_count int not null,
  wins int not null,
  losses int not null,
  ties int not null,
  primary key (group_id, year),
  foreign key (school_id, group_id) references groups (school_id, id)
);
create index on cup_totals (school_id, year);
