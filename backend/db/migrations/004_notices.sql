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
