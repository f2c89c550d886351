-- Set while staff have closed the league, so that a corrected championship does not reopen it.
alter table leagues add column closed_at timestamptz;
create index on leagues (school_id, season);
create index on leagues (school_id, status);

alter table teams add column roster_reminded_at timestamptz;

-- A captain's request for a team in a full division. Entries are promoted in the order of position.
create table waitlist_entries (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  school_id uuid not null,
  league_id uuid not null,
  division_id uuid not null,
  user_id uuid not null,
  name text not null,
  search_name text not null,
  color text,
  group_id uuid,
  created_at timestamptz not null,
  constraint waitlist_user_once unique (user_id, league_id),
  constraint waitlist_name_once unique (league_id, search_name),
  foreign key (school_id, league_id, division_id) references divisions (school_id, league_id, id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade,
  foreign key (school_id, group_id) references groups (school_id, id) on delete cascade
);
create index on waitlist_entries (division_id, position);
