-- A published version's text never changes. A school requires at most one version.
create table waivers (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  version int not null,
  title text not null,
  body text not null,
  is_required boolean not null,
  acceptance_count int not null default 0,
  published_at timestamptz not null,
  unique (school_id, id),
  unique (school_id, version)
);
create unique index one_required_waiver on waivers (school_id) where is_required;

create table waiver_acceptances (
  school_id uuid not null,
  waiver_id uuid not null,
  user_id uuid not null,
  accepted_at timestamptz not null,
  primary key (user_id, waiver_id),
  foreign key (school_id, waiver_id) references waivers (school_id, id),
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
create index on waiver_acceptances (waiver_id, accepted_at, user_id);

-- A trigger maintains acceptance_count because deleting an account removes acceptances by cascade.
create function count_waiver_acceptance() returns trigger language plpgsql set search_path from current as $$
begin
  update waivers set acceptance_count = acceptance_count + (case tg_op when 'INSERT' then 1 else -1 end)
  where id = coalesce(new.waiver_id, old.waiver_id);
  return null;
end $$;

create trigger count_acceptance after insert or delete on waiver_acceptances
  for each row execute function count_waiver_acceptance();
