create table schools (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  search_name text not null constraint schools_name_once unique,
  timezone text not null,
  domains text[] not null default '{}',
  is_open boolean not null default false,
  created_at timestamptz not null default now()
);

create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id uuid not null default gen_random_uuid(),
  email text not null constraint users_email_once unique,
  email_proved_at timestamptz,
  password_hash text,
  display_name text not null,
  search_name text not null,
  school_id uuid references schools,
  role text not null default 'participant' check (role in ('participant', 'admin')),
  push_token text,
  email_opt_in boolean not null default false,
  language text not null default 'en',
  muted_alerts text[] not null default '{}',
  jersey_number smallint not null default 1 + floor(random() * 55),
  jersey_color text not null default 'yellow',
  card_private boolean not null default false,
  created_at timestamptz not null default now()
);
create index users_by_name on users (school_id, search_name, id);
create index users_search on users using gin (search_name gin_trgm_ops);
create index users_admins on users (school_id) where role = 'admin';

-- Every school that a person has belonged to. A school's rows point here and not at users, so that the key includes
-- the school and past games stay whole when the person moves to another.
create table enrollments (
  school_id uuid not null references schools,
  user_id uuid not null references users on delete cascade,
  primary key (user_id, school_id)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  generation int not null default 0,
  refresh_hash text not null unique,
  previous_hash text unique,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table email_codes (
  user_id uuid not null references users on delete cascade,
  code_hash text not null,
  expires_at timestamptz not null,
  from_operator boolean not null,
  primary key (user_id, from_operator)
);

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  request text not null,
  reply text,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotency_keys (created_at);

-- People appear only by id, so that deleting an account takes their name out of the log.
create table change_log (
  id bigint generated always as identity primary key,
  school_id uuid not null references schools,
  actor_id uuid,
  subject_id uuid,
  message text not null,
  details jsonb not null,
  link text,
  created_at timestamptz not null,
  foreign key (school_id, actor_id) references enrollments (school_id, user_id) on delete set null (actor_id),
  foreign key (school_id, subject_id) references enrollments (school_id, user_id) on delete set null (subject_id)
);
create index on change_log (school_id, id);
create index on change_log (actor_id);
create index on change_log (subject_id) where subject_id is not null;
