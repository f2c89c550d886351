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

-- Server processes cache rankings under this version. changed_user_ids lists, in commit order, the users whose scores
-- or profiles changed since the version was set, so that a process reloads only their entries.
create table ranking_versions (
  school_id uuid primary key references schools,
  version uuid not null default gen_random_uuid(),
  changed_user_ids uuid[] not null default '{}',
  change_count int generated always as (cardinality(changed_user_ids)) stored
);
alter table ranking_versions alter changed_user_ids set storage external;

-- Appends user_ids to changed_user_ids, or sets a new version once the list would exceed 2,000 ids.
create function record_ranking_changes(target_school_id uuid, user_ids uuid[]) returns void
language plpgsql set search_path from current as $$
begin
  update ranking_versions set changed_user_ids = changed_user_ids || user_ids
  where school_id = target_school_id and change_count + cardinality(user_ids) <= 2000;
  if not found then
    insert into ranking_versions (school_id) values (target_school_id)
    on conflict (school_id) do update set version = default, changed_user_ids = default;
  end if;
end $$;

create function record_profile_change() returns trigger language plpgsql set search_path from current as $$
begin
  perform record_ranking_changes(new.school_id, array[new.id]);
  return null;
end $$;

create trigger record_profile_change after update on users for each row
  when (
    old.school_id = new.school_id
    and (old.card_private, old.display_name, old.jersey_number, old.jersey_color)
      is distinct from (new.card_private, new.display_name, new.jersey_number, new.jersey_color)
  )
  execute function record_profile_change();

-- The second condition removes a deleted user's id from the lists of their former schools.
create function invalidate_rankings() returns trigger language plpgsql set search_path from current as $$
begin
  update ranking_versions set version = default, changed_user_ids = default
  where school_id in (old.school_id, new.school_id) or old.id = any(changed_user_ids);
  return null;
end $$;

create trigger invalidate_rankings_on_update after update on users for each row
  when (old.school_id is not null and old.school_id is distinct from new.school_id)
  execute function invalidate_rankings();
create trigger invalidate_rankings_on_delete after delete on users for each row execute function invalidate_rankings();
create trigger invalidate_rankings_on_update after update on leagues for each row
  when ((old.season, old.sport, old.status = 'draft') is distinct from (new.season, new.sport, new.status = 'draft'))
  execute function invalidate_rankings();
