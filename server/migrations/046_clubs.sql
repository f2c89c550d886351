create table clubs (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  name text not null,
  search_name text not null,
  description text not null default '',
  color text not null default 'yellow',
  unique (school_id, id),
  constraint clubs_unique_name unique (school_id, search_name)
);

create table club_members (
  school_id uuid not null,
  club_id uuid not null,
  user_id uuid not null,
  state text not null check (state in ('requested', 'member', 'officer')),
  requested_at timestamptz not null default now(),
  -- Null while state is 'requested'.
  joined_at timestamptz,
  primary key (club_id, user_id),
  foreign key (school_id, club_id) references clubs (school_id, id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
create index on club_members (user_id);
create index on club_members (school_id) where state = 'requested';

create table club_events (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  club_id uuid not null,
  title text not null,
  venue text not null default '',
  venue_key text,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  status text not null default 'scheduled' check (status in ('scheduled', 'cancelled')),
  -- Incremented by every update, so it also serves as an iCalendar SEQUENCE.
  version int not null default 1,
  foreign key (school_id, club_id) references clubs (school_id, id) on delete cascade
);
create index on club_events (club_id, starts_at);
