create table closures (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  school_id uuid not null references schools,
  date date not null,
  -- Null means the start, or the end, of the day.
  from_time time,
  to_time time,
  -- Empty means every venue.
  venues text[] not null,
  status text not null check (status in ('cancelled', 'postponed')),
  reason text not null,
  game_count int not null,
  -- The id, title, startsAt and venue of each class that the closure cancelled.
  classes jsonb not null,
  recipient_count int not null,
  notice_id uuid,
  created_at timestamptz not null,
  undone_at timestamptz,
  unique (school_id, id),
  foreign key (school_id, notice_id) references notices (school_id, id) on delete set null (notice_id)
);
create index on closures (school_id, position);
create index on closures (school_id, date);
create index on closures (notice_id);

create table closure_games (
  school_id uuid not null,
  closure_id uuid not null,
  game_id uuid not null,
  previous_status text not null,
  applied_status text not null,
  original_starts_at timestamptz not null,
  primary key (closure_id, game_id),
  foreign key (school_id, closure_id) references closures (school_id, id) on delete cascade,
  foreign key (school_id, game_id) references games (school_id, id) on delete cascade
);
create index on closure_games (game_id);

create table notice_templates (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  title text not null,
  body text not null,
  unique (school_id, title)
);

-- Stored, so that a page of the history does not count inbox rows.
alter table notices
  add column read_count int not null default 0,
  add column email_count int not null default 0,
  add column failed_count int not null default 0;
create index notices_history on notices (school_id, sent_at, id)
  where kind in ('announcement', 'cancellation', 'change') or status = 'failed';
create index notices_announcements on notices (school_id, sent_at, id) where kind = 'announcement';
create index notices_failed on notices (school_id, sent_at, id) where status = 'failed';
create index inbox_failed on inbox (notice_id, id) where push_state = 'failed' or email_state = 'failed';

-- The values of details, without case or accents.
alter table change_log add column search_text text not null default '';
create index change_log_search on change_log using gin (search_text gin_trgm_ops);
create index on change_log (school_id, created_at, id);
create index on change_log (message);

-- Reports read these two indexes without visiting the tables.
create index game_players_participation on game_players (league_id, user_id) where result is not null;
create index games_finished on games (league_id, status) where status in ('final', 'forfeit');
