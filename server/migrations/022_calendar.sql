create table calendar_feeds (
  school_id uuid not null,
  user_id uuid primary key,
  token text not null unique,
  foreign key (school_id, user_id) references enrollments (school_id, user_id) on delete cascade
);
