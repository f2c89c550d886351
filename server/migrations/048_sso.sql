create table sso_providers (
  school_id uuid primary key references schools,
  issuer text not null,
  client_id text not null,
  -- AES-256-GCM, under a key derived from TOKEN_SECRET.
  encrypted_client_secret text not null
);

-- One row for each authorization request in progress. Only the app that started it holds the PKCE verifier.
create table sso_attempts (
  state text primary key,
  school_id uuid not null references sso_providers on delete cascade,
  nonce text not null,
  code_challenge text not null,
  platform text not null check (platform in ('web', 'native')),
  expires_at timestamptz not null
);
create index on sso_attempts (expires_at);
