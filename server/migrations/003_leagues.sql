create table sports (
  school_id uuid not null references schools,
  key text not null,
  name text not null,
  icon text not null,
  color text not null,
  players_needed int not null,
  stats jsonb not null,
  primary key (school_id, key)
);

create table leagues (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  name text not null,
  program text not null default 'intramural' check (program in ('intramural', 'fitness', 'club')),
  sport text not null,
  season text not null,
  status text not null check (status in ('draft', 'open', 'active', 'playoffs', 'complete')),
  is_group_league boolean not null default false,
  reg_opens timestamptz not null,
  reg_closes timestamptz not null,
  roster_deadline timestamptz,
  first_date date,
  last_date date,
  min_roster int not null,
  max_roster int not null check (max_roster >= min_roster),
  game_minutes int not null default 60,
  players_needed int,
  rules_text text not null default '',
  blocked_times_limit int not null default 3,
  playoff_teams int,
  playoff_min_sportsmanship numeric(3, 2),
  playoff_max_forfeits int,
  created_at timestamptz not null default now(),
  unique (school_id, id)
);
create index on leagues (school_id, reg_closes, id);

create table divisions (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  league_id uuid not null,
  name text not null,
  max_teams int not null,
  position int not null default 0,
  nights smallint[] not null default '{}',
  from_time time,
  to_time time,
  unique (school_id, id),
  unique (league_id, id, school_id),
  foreign key (school_id, league_id) references leagues (school_id, id) on delete cascade
);

create table groups (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  name text not null,
  kind text not null check (kind in ('greek', 'residence', 'other')),
  color text not null default 'yellow',
  unique (school_id, id)
);

create table teams (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  league_id uuid not null,
  division_id uuid not null,
  name text not null,
  search_name text not null,
  color text not null,
  captain_id uuid,
  group_id uuid,
  group_approved boolean not null default false,
  invite_code text not null,
  roster_confirmed_at timestamptz,
  withdrawn_at timestamptz,
  created_at timestamptz not null default now(),
  -- Derived from games whenever one is settled.
  rank int,
  tiebreak text,
  wins int not null default 0,
  losses int not null default 0,
  ties int not null default 0,
  forfeits int not null default 0,
  points int not null default 0,
  points_for int not null default 0,
  points_against int not null default 0,
  sportsmanship_avg numeric(3, 2),
  form text[] not null default '{}',
  unique (school_id, id),
  unique (id, league_id, school_id),
  unique (school_id, invite_code),
  constraint teams_name_once unique (league_id, search_name),
  foreign key (school_id, league_id, division_id) references divisions (school_id, league_id, id),
  foreign key (school_id, captain_id) references enrollments (school_id, user_id) on delete set null (captain_id),
  foreign key (school_id, group_id) references groups (school_id, id)
);
create index on teams (division_id);
create index on teams (captain_id);
create index on teams (search_name);
create index on teams (group_id) where group_id is not null;
create index teams_search on teams using gin (search_name gin_trgm_ops);

create table memberships (
  school_id uuid not null,
  league_id uuid not null,
  team_id uuid not null,
  user_id uuid not null,
  status text not null check (status in ('invited', 'active', 'removed')),
  joined_at timestamptz not null default now(),
  primary key (team_id, user_id),
  foreign key (school_id, league_id, team_id) references teams (school_id, league_id, id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
create unique index one_team_a_league on memberships (league_id, user_id) where status = 'active';
create index on memberships (user_id);

create table scorekeepers (
  school_id uuid not null,
  user_id uuid not null,
  league_id uuid not null,
  primary key (user_id, league_id),
  foreign key (school_id, league_id) references leagues (school_id, id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);

-- A suspension runs from starts_at until ends_at, or until reinstatement sets one. address_hash is a keyed hash of
-- the player's address, by which it outlives the account.
create table suspensions (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  user_id uuid,
  address_hash text not null,
  reason text not null,
  starts_at timestamptz not null,
  ends_at timestamptz,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete set null (user_id)
);
create index on suspensions (user_id);
create index on suspensions (school_id, address_hash);
