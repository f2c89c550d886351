-- The front of a player's card, recomputed from their history whenever that changes.
create table player_cards (
  school_id uuid not null,
  user_id uuid not null,
  summary jsonb not null,
  primary key (school_id, user_id),
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);

-- The distribution of each stat among a sport's players, from which a campus rank is read without a scan.
-- season is '' for lifetime stats. A row is stale while version is below source_version.
create table stat_histograms (
  school_id uuid not null references schools,
  sport text not null,
  season text not null,
  histograms jsonb not null default '{}',
  version int not null default 0,
  source_version int not null default 1,
  primary key (school_id, sport, season)
);

-- A school's custom achievements. Built-in ones are data in the rules workspace. The id serves as the award's code.
create table achievements (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  title text not null,
  description text not null default '',
  icon text not null,
  tier text not null check (tier in ('bronze', 'silver', 'gold')),
  measure text not null,
  threshold int not null check (threshold > 0),
  sport text,
  stat text,
  is_secret boolean not null default false,
  -- The last user id that was evaluated for past play. Null once every player has been.
  backfill_cursor uuid,
  created_at timestamptz not null
);
create unique index achievements_title_once on achievements (school_id, lower(title));

-- code is an achievement's code, an honor's code, or 'champion' for a trophy.
create table awards (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  user_id uuid not null,
  kind text not null check (kind in ('achievement', 'trophy', 'honor')),
  code text not null check (kind <> 'trophy' or code = 'champion'),
  league_id uuid check ((kind = 'achievement') = (league_id is null)),
  team_id uuid,
  game_id uuid,
  -- The figure that won an honor.
  value float8,
  is_manual boolean not null default false,
  note text,
  earned_at timestamptz not null,
  seen_at timestamptz,
  -- When to send a notice about an award that is still unseen. Null when none is due.
  notify_at timestamptz,
  constraint award_once unique nulls not distinct (user_id, school_id, kind, code, league_id),
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade,
  foreign key (school_id, league_id) references leagues (school_id, id) on delete cascade,
  foreign key (school_id, team_id) references teams (school_id, id) on delete set null (team_id),
  foreign key (school_id, game_id) references games (school_id, id) on delete set null (game_id)
);
create index on awards (league_id) where league_id is not null;
create index on awards (team_id) where team_id is not null;
create index on awards (game_id) where game_id is not null;
create index on awards (notify_at) where notify_at is not null;
create index awards_manual on awards (school_id, earned_at, id) where is_manual;

-- Awards that were taken back, so that granting one again congratulates nobody twice.
create table revoked_awards (
  award_id uuid not null,
  school_id uuid not null,
  user_id uuid not null,
  kind text not null,
  code text not null,
  league_id uuid,
  seen_at timestamptz,
  notify_at timestamptz,
  constraint revoked_award_once unique nulls not distinct (user_id, school_id, kind, code, league_id),
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);

-- An achievement's rarity is holder_count over player_count. Triggers maintain both, since deleting an account
-- removes its rows by cascade.
create table achievement_counts (
  school_id uuid not null references schools,
  code text not null,
  holder_count int not null,
  primary key (school_id, code)
);

create table player_counts (
  school_id uuid primary key references schools,
  player_count int not null
);

create function update_achievement_counts() returns trigger language plpgsql set search_path from current as $$
begin
  insert into achievement_counts as stored (school_id, code, holder_count)
  select school_id, code, count(*) * case tg_op when 'INSERT' then 1 else -1 end
  from changed_rows where kind = 'achievement' group by school_id, code order by school_id, code
  on conflict (school_id, code) do update set holder_count = stored.holder_count + excluded.holder_count;
  return null;
end $$;

create trigger count_inserted_awards after insert on awards referencing new table as changed_rows
  for each statement execute function update_achievement_counts();
create trigger count_deleted_awards after delete on awards referencing old table as changed_rows
  for each statement execute function update_achievement_counts();

create function update_player_counts() returns trigger language plpgsql set search_path from current as $$
begin
  insert into player_counts as stored (school_id, player_count)
  select school_id, count(*) * case tg_op when 'INSERT' then 1 else -1 end from changed_rows group by school_id
  on conflict (school_id) do update set player_count = stored.player_count + excluded.player_count;
  return null;
end $$;

create trigger count_inserted_cards after insert on player_cards referencing new table as changed_rows
  for each statement execute function update_player_counts();
create trigger count_deleted_cards after delete on player_cards referencing old table as changed_rows
  for each statement execute function update_player_counts();

create index games_decided_championships on games (school_id, starts_at, id)
  where is_championship and status in ('final', 'forfeit');
