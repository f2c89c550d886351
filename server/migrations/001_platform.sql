create extension if not exists btree_gist;
create extension if not exists pg_trgm;

create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);

create unlogged table rate_limits (
  key text primary key,
  hits int not null,
  resets_at timestamptz not null
);
