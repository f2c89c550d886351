alter table teams add column is_recruiting boolean not null default false;

-- The team's code when the member was removed. That code no longer admits them.
alter table memberships add column blocked_invite_code text;

create table join_requests (
  school_id uuid not null,
  league_id uuid not null,
  team_id uuid not null,
  user_id uuid not null,
  created_at timestamptz not null,
  primary key (team_id, user_id),
  foreign key (school_id, league_id, team_id) references teams (school_id, league_id, id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
create index on join_requests (user_id, league_id);

-- A row is deleted when its user joins a team in the league. nights holds weekdays, from 0 for Sunday.
create table free_agents (
  school_id uuid not null,
  league_id uuid not null,
  user_id uuid not null,
  nights smallint[] not null,
  experience text not null check (experience in ('beginner', 'casual', 'competitive')),
  created_at timestamptz not null,
  primary key (league_id, user_id),
  foreign key (school_id, league_id) references leagues (school_id, id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
create index on free_agents (user_id);
create index on free_agents (school_id, league_id, created_at, user_id);
