create table fitness_classes (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  -- Shared by the occurrences of a weekly class; null for a single class.
  series_id uuid,
  title text not null,
  venue text not null default '',
  venue_key text,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  capacity int not null check (capacity > 0),
  status text not null default 'scheduled' check (status in ('scheduled', 'cancelled')),
  status_reason text,
  -- Incremented by every update, so it also serves as an iCalendar SEQUENCE.
  version int not null default 1,
  -- True once playersChanged has been announced for the users who were booked at starts_at.
  start_announced boolean not null default false,
  unique (school_id, id)
);
create index on fitness_classes (school_id, starts_at, id);
create index on fitness_classes (series_id) where series_id is not null;
create index fitness_classes_cancelled on fitness_classes (school_id, ends_at) where status = 'cancelled';
create index on fitness_classes (starts_at) where status = 'scheduled' and not start_announced;

-- A booking keeps its state while its class is cancelled, so that the class can be restored.
create table bookings (
  id uuid primary key default gen_random_uuid(),
  -- The waitlist order. Rejoining inserts a new row, which goes to the end.
  position bigint generated always as identity,
  school_id uuid not null,
  class_id uuid not null,
  user_id uuid not null,
  state text not null check (state in ('booked', 'waitlisted', 'cancelled')),
  created_at timestamptz not null default now(),
  foreign key (school_id, class_id) references fitness_classes (school_id, id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
create unique index bookings_unique_active on bookings (class_id, user_id) where state <> 'cancelled';
create index on bookings (class_id, state, position);
create index on bookings (user_id);
