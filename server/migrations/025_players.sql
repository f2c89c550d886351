-- An ejection awaits a decision until an admin suspends the player or dismisses it, which sets decided_at.
create table ejections (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  user_id uuid not null,
  game_id uuid,
  reason text not null,
  created_at timestamptz not null,
  decided_at timestamptz,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade,
  foreign key (school_id, game_id) references games (school_id, id) on delete set null (game_id)
);
create index on ejections (user_id);
create index on ejections (game_id);
create index ejections_undecided on ejections (school_id) where decided_at is null;

create index suspensions_by_end on suspensions (school_id, ends_at);
create index scorekeepers_by_school on scorekeepers (school_id, league_id);

-- Sums of lifetime_stats over all sports. They are stored on the enrollment so that the player directory can sort
-- every account, including those with no games, from an index. total_sportsmanship is 0 until a game is rated.
alter table enrollments
  add total_games int not null default 0,
  add total_wins int not null default 0,
  add total_points int not null default 0,
  add total_sportsmanship float8 not null default 0;
create index on enrollments (school_id, total_games, user_id);
create index on enrollments (school_id, total_wins, user_id);
create index on enrollments (school_id, total_points, user_id);
create index on enrollments (school_id, total_sportsmanship, user_id);

create index directory_by_games on lifetime_stats (school_id, sport, games, user_id);
create index directory_by_wins on lifetime_stats (school_id, sport, wins, user_id);
create index directory_by_points on lifetime_stats (school_id, sport, points, user_id);
create index directory_by_sportsmanship on lifetime_stats (school_id, sport, coalesce(sportsmanship_avg, 0), user_id);
create index directory_by_email on users (email collate "C");
