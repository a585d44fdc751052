create table users (
  id uuid primary key default gen_random_uuid(),
  -- Null once the account is deleted. The row stays, since ledger rows point at it.
  email text unique check (email = lower(email)),
  name text not null default '',
  role text check (role in ('landlord', 'tenant')),
  notification_preferences jsonb not null default '{}',
  created_at timestamptz not null,
  deletion_requested_at timestamptz
);
create index on users (deletion_requested_at) where deletion_requested_at is not null and email is not null;

create table sign_in_codes (
  id uuid primary key,
  email text not null unique,
  -- Null until the job that mails the code has drawn one.
  code_hash text,
  tries integer not null default 0,
  expires_at timestamptz not null,
  used_at timestamptz
);

create table devices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  credential_hash text not null unique,
  push_token text unique,
  push_platform text check (push_platform in ('ios', 'android')),
  expires_at timestamptz not null
);
create index on devices (user_id);
create index on devices (expires_at);

create table sessions (
  token_hash text primary key,
  device_id uuid not null references devices on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (device_id);
create index on sessions (expires_at);
