create table properties (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  name text collate natural_order not null,
  folded_name text generated always as (fold_text(name)) stored,
  street text not null,
  city text not null,
  state text not null,
  zip text not null,
  type text not null check (type in ('single', 'multi')),
  time_zone text not null,
  created_at timestamptz not null,
  archived_on date
);
create index on properties (owner_id, name, id);

create table units (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  property_id uuid not null references properties on delete cascade,
  label text collate natural_order not null,
  folded_label text generated always as (fold_text(label)) stored,
  beds integer not null check (beds >= 0),
  baths numeric(4, 2) not null check (baths >= 0),
  rent_cents bigint not null check (rent_cents >= 0),
  deposit_cents bigint not null check (deposit_cents >= 0),
  is_listed boolean not null default false,
  created_at timestamptz not null,
  archived_on date
);
create index on units (owner_id);
create index on units (property_id, label, id);
create unique index units_label_taken on units (property_id, lower(label)) where archived_on is null;
