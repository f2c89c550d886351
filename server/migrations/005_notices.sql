create table notices (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  sender_id uuid,
  -- The person whom the text names. The notice goes when their account does.
  about_user_id uuid,
  kind text not null,
  is_urgent boolean not null,
  -- Set on mass notices only.
  audience jsonb,
  title text not null,
  body text not null,
  link text,
  channels text[] not null,
  recipient_count int not null default 0,
  status text not null default 'queued' check (status in ('queued', 'sent', 'failed')),
  sent_at timestamptz not null,
  -- Sends are retried for a limited time from here.
  queued_at timestamptz not null,
  unique (school_id, id),
  foreign key (school_id, sender_id) references enrollments (school_id, user_id) on delete set null (sender_id),
  foreign key (school_id, about_user_id) references enrollments (school_id, user_id) on delete cascade
);
create index on notices (school_id, sent_at, id);
create index on notices (sender_id, sent_at);
create index on notices (about_user_id) where about_user_id is not null;
create index notices_queued on notices (is_urgent desc, sent_at) where status = 'queued';

create table inbox (
  id bigint generated always as identity,
  school_id uuid not null,
  notice_id uuid not null,
  user_id uuid not null,
  -- This person's own wording, where it differs from the notice's.
  title text,
  body text,
  link text,
  read_at timestamptz,
  -- Empty where the channel is not used for this person.
  push_state text check (push_state in ('waiting', 'sent', 'failed')),
  email_state text check (email_state in ('waiting', 'sent', 'failed')),
  primary key (notice_id, id),
  foreign key (school_id, notice_id) references notices (school_id, id) on delete cascade,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
create index on inbox (user_id, id);
