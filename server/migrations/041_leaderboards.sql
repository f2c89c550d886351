-- One player's sums in one league, derived by settling. Every leaderboard aggregates these rows.
create table league_totals (
  school_id uuid not null,
  league_id uuid not null,
  user_id uuid not null,
  games int not null,
  wins int not null,
  points int not null,
  fantasy numeric not null,
  totals jsonb not null,
  primary key (user_id, league_id),
  foreign key (school_id, league_id) references leagues (school_id, id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
create index on league_totals (league_id);

-- Server processes cache rankings under this version. It changes in every transaction that changes a ranking's input:
-- settling sets it, and the triggers below cover profiles and leagues.
create table ranking_versions (
  school_id uuid primary key references schools,
  version uuid not null default gen_random_uuid()
);

create function invalidate_rankings() returns trigger language plpgsql set search_path from current as $$
begin
  update ranking_versions set version = default where school_id in (old.school_id, new.school_id);
  return null;
end $$;

create trigger invalidate_rankings_on_update after update on users for each row
  when (
    old.school_id is not null
    and (old.school_id, old.card_private, old.display_name, old.jersey_number, old.jersey_color)
      is distinct from (new.school_id, new.card_private, new.display_name, new.jersey_number, new.jersey_color)
  )
  execute function invalidate_rankings();
create trigger invalidate_rankings_on_delete after delete on users for each row execute function invalidate_rankings();
create trigger invalidate_rankings_on_update after update on leagues for each row
  when ((old.season, old.sport, old.status = 'draft') is distinct from (new.season, new.sport, new.status = 'draft'))
  execute function invalidate_rankings();
