create table documents (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  owner_id uuid not null references users,
  lease_id uuid not null,
  is_lease boolean not null,
  replaces_id uuid unique references documents,
  title text not null,
  -- The lease's figures as they were shown, a list of {label, value}.
  key_terms jsonb not null default '[]',
  terms text,
  file_id uuid references media,
  content_sha256 text,
  status text not null check (status in ('draft', 'sent', 'signed', 'void')),
  created_at timestamptz not null,
  signed_at timestamptz,
  voided_at timestamptz
);
create index on documents (owner_id, seq);
create index on documents (lease_id);
create index on documents (file_id) where file_id is not null;

create table signers (
  id uuid primary key default gen_random_uuid(),
  document_id uuid not null references documents on delete cascade,
  position integer not null,
  -- The landlord's user id, or a tenant's row on the lease, who may have no account yet.
  party_id uuid not null,
  user_id uuid references users,
  role text not null check (role in ('landlord', 'tenant')),
  name text not null,
  unique (document_id, party_id)
);
create index on signers (party_id);
create index on signers (user_id);

create table signatures (
  id uuid primary key default gen_random_uuid(),
  signer_id uuid not null unique references signers on delete cascade,
  typed_name text not null,
  image_id uuid references media,
  consent boolean not null,
  paper_signed_on date,
  content_sha256 text not null,
  ip text,
  signed_at timestamptz not null,
  check (paper_signed_on is not null or (consent and image_id is not null))
);
create index on signatures (image_id) where image_id is not null;
create index on documents (owner_id) where status = 'sent';
