-- Games keep their venue as text. A row here adds hours and closed dates to every game whose venue_key matches.
create table venues (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  name text not null,
  venue_key text not null,
  hours jsonb not null default '[]',
  closed_dates jsonb not null default '[]',
  unique (school_id, venue_key)
);
create index games_by_venue on games (school_id, venue_key, starts_at) where venue_key is not null;

create table team_blocked_times (
  team_id uuid primary key,
  school_id uuid not null,
  items jsonb not null,
  foreign key (school_id, team_id) references teams (school_id, id) on delete cascade
);

-- Each admin has at most one draft. Its id changes with every generation, which invalidates older jobs and edits.
create table schedule_drafts (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  user_id uuid not null,
  status text not null check (status in ('generating', 'ready', 'failed')),
  settings jsonb not null,
  seed int not null,
  progress float8 not null default 0,
  heartbeat_at timestamptz not null,
  version int not null default 1,
  games jsonb not null default '[]',
  -- One entry for each edit that can be undone: the previous state of the games that it changed.
  history jsonb not null default '[]',
  remedies jsonb not null default '[]',
  unique (user_id, school_id),
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);

-- The start that an imported file gave, by which a later import recognizes the game even after it has moved.
alter table games add column imported_starts_at timestamptz;
