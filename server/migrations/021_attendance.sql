-- A player's answer to "Are you coming?".
create table attendance (
  school_id uuid not null,
  game_id uuid not null,
  team_id uuid not null,
  user_id uuid not null,
  is_attending boolean not null,
  answered_at timestamptz not null,
  primary key (game_id, user_id),
  foreign key (school_id, game_id) references games (school_id, id) on delete cascade,
  foreign key (school_id, team_id) references teams (school_id, id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
create index on attendance (user_id);
create index on attendance (team_id);

-- An answer applies to one start time. A trigger covers every code path that reschedules a game.
create function clear_attendance() returns trigger language plpgsql set search_path from current as $$
begin
  delete from attendance where game_id = new.id;
  return null;
end $$;

create trigger clear_attendance_on_reschedule after update of starts_at on games for each row
  when (old.starts_at <> new.starts_at and new.status = 'scheduled')
  execute function clear_attendance();

-- The primary key limits each kind of alert to one for each team and start time.
create table game_alerts (
  school_id uuid not null,
  game_id uuid not null,
  team_id uuid not null,
  kind text not null check (kind in ('reminder', 'shortTeam', 'nudge')),
  starts_at timestamptz not null,
  sent_at timestamptz not null,
  primary key (game_id, team_id, kind, starts_at),
  foreign key (school_id, game_id) references games (school_id, id) on delete cascade,
  foreign key (school_id, team_id) references teams (school_id, id) on delete cascade
);
create index on game_alerts (team_id);

-- The alert sweep reads the next hours of every school.
create index games_scheduled_by_start on games (starts_at) where status = 'scheduled';

-- Marks a forfeit as one with notice. Reopening the game deletes the row.
create table concessions (
  school_id uuid not null,
  game_id uuid primary key,
  team_id uuid not null,
  conceded_at timestamptz not null,
  foreign key (school_id, game_id) references games (school_id, id) on delete cascade,
  foreign key (school_id, team_id) references teams (school_id, id) on delete cascade
);
create index on concessions (team_id);

-- A send that is still being retried must not go out once its game is called off or moved.
create function cancel_unsent_game_alerts() returns trigger language plpgsql set search_path from current as $$
begin
  update inbox set push_state = nullif(push_state, 'waiting'), email_state = nullif(email_state, 'waiting')
  where notice_id = any(array(
    select id from notices where status = 'queued' and kind in ('reminder', 'shortTeam') and link = '/games/' || new.id
  ));
  return null;
end $$;

create trigger cancel_alerts_on_change after update of status, starts_at on games for each row
  when (old.status = 'scheduled' and (new.status in ('cancelled', 'postponed', 'forfeit') or old.starts_at <> new.starts_at))
  execute function cancel_unsent_game_alerts();
