-- Keyed on the tenancy, so it covers each renewal that the tenant is on.
create table credit_enrollments (
  id uuid primary key default gen_random_uuid(),
  tenancy_id uuid not null references leases,
  tenant_id uuid not null references users,
  status text not null check (status in ('active', 'cancelled')),
  opted_in_at timestamptz not null,
  -- The first day of the earliest month that may still be reported.
  next_month_on date not null,
  unique (tenant_id, tenancy_id)
);
create index on credit_enrollments (next_month_on) where status = 'active';
create index on credit_enrollments (tenancy_id);

create table credit_reports (
  id uuid primary key default gen_random_uuid(),
  enrollment_id uuid not null references credit_enrollments on delete cascade,
  lease_id uuid not null,
  month_on date not null,
  amount_cents bigint not null check (amount_cents > 0),
  -- Null until the reporter has accepted it.
  sent_at timestamptz,
  unique (enrollment_id, month_on)
);
