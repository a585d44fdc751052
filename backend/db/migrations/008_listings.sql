create table listings (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  owner_id uuid not null references users,
  unit_id uuid not null references units on delete cascade,
  title text not null,
  description text not null,
  rent_cents bigint not null check (rent_cents > 0),
  available_on date not null,
  photo_ids uuid[] not null default '{}',
  status text not null check (status in ('draft', 'published', 'closed')),
  public_slug text not null unique,
  created_at timestamptz not null
);
create index on listings (owner_id, seq);
create index on listings (unit_id);
create unique index on listings (unit_id) where status = 'published';
