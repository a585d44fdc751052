create table media (
  id uuid primary key default gen_random_uuid(),
  uploader_id uuid not null references users,
  content_type text not null,
  byte_count integer not null,
  sha256 text not null,
  created_at timestamptz not null,
  -- Set while nothing holds the file, so that the sweep reads only those.
  loose_since timestamptz
);
create index on media (uploader_id, sha256) include (byte_count);
create index on media (loose_since) where loose_since is not null;

create table media_bytes (
  media_id uuid primary key references media on delete cascade,
  content bytea not null,
  thumbnail bytea
);
-- Photos and PDFs are compressed already.
alter table media_bytes alter content set storage external, alter thumbnail set storage external;

-- A holder is whatever the file is attached to. An audience is the id of a user, a lease or a
-- lease_tenants row.
create table attachments (
  holder_id uuid not null,
  media_id uuid not null references media on delete cascade,
  audience_ids uuid[] not null,
  is_public boolean not null,
  primary key (holder_id, media_id)
);
create index on attachments (media_id);

create table audience_members (
  audience_id uuid not null,
  user_id uuid not null references users,
  primary key (audience_id, user_id)
);
