-- An event is either one game's result, or every unlock of one achievement on one local day. It stores no names.
create table feed_events (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  kind text not null check (kind in ('result', 'upset', 'streak', 'title', 'unlock')),
  occurred_at timestamptz not null,
  game_id uuid unique check ((kind = 'unlock') = (game_id is null)),
  winner_team_id uuid,
  win_streak int,
  achievement_code text,
  unlock_date date,
  unique (school_id, id),
  unique (school_id, achievement_code, unlock_date),
  foreign key (school_id, game_id) references games (school_id, id) on delete cascade
);
create index on feed_events (school_id, occurred_at, id);
create index on feed_events (school_id, kind, occurred_at, id);

-- Revoking an award or deleting its holder's account removes it from the feed by cascade.
create table feed_unlocks (
  award_id uuid primary key references awards on delete cascade,
  school_id uuid not null,
  event_id uuid not null,
  foreign key (school_id, event_id) references feed_events (school_id, id) on delete cascade
);
create index on feed_unlocks (event_id, award_id);

create table feed_cheers (
  school_id uuid not null,
  event_id uuid not null,
  user_id uuid not null,
  created_at timestamptz not null,
  primary key (event_id, user_id),
  foreign key (school_id, event_id) references feed_events (school_id, id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
create index on feed_cheers (user_id);
