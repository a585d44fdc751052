create table notices (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users,
  topic text not null,
  subject text not null,
  text text not null,
  link text not null,
  created_at timestamptz not null,
  read_at timestamptz,
  mailed_at timestamptz
);
create index on notices (user_id, seq);
create index on notices (user_id) where read_at is null;

-- One row per notice and device, deleted once it is sent, so that a retry reaches no device twice.
create table push_deliveries (
  id uuid primary key default gen_random_uuid(),
  notice_id uuid not null references notices on delete cascade,
  device_id uuid not null references devices on delete cascade,
  held_until timestamptz,
  unique (notice_id, device_id)
);
create index on push_deliveries (device_id);
create index on push_deliveries (held_until) where held_until is not null;
