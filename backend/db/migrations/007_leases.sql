create table leases (
  id uuid primary key,
  seq bigint generated always as identity,
  owner_id uuid not null references users,
  property_id uuid not null references properties,
  unit_id uuid not null references units,
  previous_lease_id uuid references leases,
  -- The first lease of a chain of renewals. They share one deposit.
  tenancy_id uuid not null,
  status text not null check (status in ('draft', 'sent', 'active', 'ended')),
  -- Copied from lease_tenants, since joining names at read time doubles the rent roll's time.
  tenant_names text not null,
  folded_names text generated always as (fold_text(tenant_names)) stored,
  start_on date not null,
  end_on date not null check (end_on >= start_on),
  month_to_month boolean not null,
  last_day date not null
    generated always as (case when month_to_month then date '9999-12-31' else end_on end) stored,
  rent_cents bigint not null check (rent_cents > 0),
  due_day integer not null check (due_day between 1 and 28),
  prorate boolean not null,
  bill_from date not null,
  deposit_cents bigint not null check (deposit_cents >= 0),
  deposit_held boolean not null,
  grace_days integer not null check (grace_days >= 0),
  late_fee_type text not null check (late_fee_type in ('flat', 'percent')),
  late_fee_value bigint not null check (late_fee_value >= 0),
  terms text,
  file_id uuid references media,
  document_id uuid references documents,
  activated_on date,
  -- The day on which an early end was last entered.
  shortened_on date,
  -- True for an active renewal until it has started and taken over from the lease before it.
  awaits_takeover boolean not null default false,
  created_at timestamptz not null,
  check ((activated_on is not null) = (status in ('active', 'ended'))),
  exclude using gist (unit_id with =, daterange(start_on, last_day, '[]') with &&)
    where (status in ('active', 'ended'))
);
create index on leases (owner_id, seq);
create index on leases (owner_id, last_day) where status in ('active', 'ended');
create index on leases (last_day) where status = 'active';
create index on leases (unit_id, start_on);
create index on leases (property_id, last_day);
create index on leases (tenancy_id);
create index on leases (previous_lease_id) where previous_lease_id is not null;
create index on leases (start_on) where awaits_takeover;
create index on leases (file_id) where file_id is not null;

alter table documents add foreign key (lease_id) references leases on delete cascade;

create table lease_tenants (
  id uuid primary key,
  lease_id uuid not null references leases on delete cascade,
  position integer not null,
  name text not null,
  email text,
  -- Null until the tenant accepts an invite.
  user_id uuid references users,
  unique (lease_id, user_id)
);
create index on lease_tenants (user_id);

create table invites (
  id uuid primary key,
  seq bigint generated always as identity,
  lease_id uuid not null references leases on delete cascade,
  party_id uuid not null unique references lease_tenants on delete cascade,
  email text not null,
  -- Null until the job that mails the invite has drawn a code.
  code_hash text unique,
  expires_at timestamptz not null,
  accepted_at timestamptz
);
create index on invites (lease_id);
