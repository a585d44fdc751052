create table applications (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  owner_id uuid not null references users,
  -- No cascade, so a unit with applications is archived instead of deleted.
  unit_id uuid not null references units,
  -- Either listing_id is set or, for the screening of a current tenant, lease_id and tenant_id.
  listing_id uuid references listings,
  lease_id uuid references leases,
  tenant_id uuid references users,
  status text not null check (status in ('submitted', 'screening', 'approved', 'declined')),
  applicant_email text not null,
  full_name text not null,
  -- These four are null until a current tenant submits them with their consent.
  dob date,
  monthly_income_cents bigint check (monthly_income_cents >= 0),
  employer text,
  prior_address text,
  consent_at timestamptz,
  created_at timestamptz not null,
  decided_at timestamptz,
  check ((listing_id is null) <> (lease_id is null)),
  check ((lease_id is null) = (tenant_id is null)),
  check (consent_at is null or dob is not null),
  check (status <> 'screening' or consent_at is not null),
  check ((decided_at is not null) = (status in ('approved', 'declined')))
);
create index on applications (owner_id, seq);
create index on applications (owner_id, status, seq);
create index on applications (unit_id);
create index on applications (listing_id, seq);
create index on applications (lease_id) where lease_id is not null;
create index on applications (tenant_id) where tenant_id is not null;
create index on applications (applicant_email);

create table screening_reports (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  application_id uuid not null references applications on delete cascade,
  status text not null check (status in ('pending', 'complete', 'failed')),
  -- Null until the provider has acknowledged the request.
  provider_ref text,
  credit_score integer,
  credit_score_disclosure text,
  evictions_count integer,
  criminal_records_count integer,
  report_url text,
  -- {name, address, phone} of the consumer reporting agency, for the adverse-action notice.
  agency jsonb,
  created_at timestamptz not null,
  completed_at timestamptz,
  check (status <> 'complete' or agency is not null)
);
create index on screening_reports (application_id, seq);
create unique index on screening_reports (application_id) where status <> 'failed';
create index on screening_reports (created_at) where status = 'pending';

create table application_mails (
  id uuid primary key default gen_random_uuid(),
  application_id uuid not null references applications on delete cascade,
  template text not null,
  sent_at timestamptz
);
create index on application_mails (application_id);

-- Each mail has its own key, because a hashed key cannot be sent a second time. All stay valid.
create table application_keys (
  key_hash text primary key,
  application_id uuid not null references applications on delete cascade
);
create index on application_keys (application_id);
