create table messages (
  id uuid primary key,
  seq bigint generated always as identity,
  lease_id uuid not null references leases on delete cascade,
  sender_id uuid not null references users,
  body text not null,
  photo_id uuid references media,
  sent_at timestamptz not null,
  check (body <> '' or photo_id is not null)
);
create index on messages (lease_id, seq);
create index on messages (sender_id);
create index on messages (photo_id) where photo_id is not null;

-- One row per message and party other than its sender.
create table message_recipients (
  message_id uuid not null references messages on delete cascade,
  -- A user id, or the lease_tenants id of a tenant who had not joined when the message was sent.
  recipient_id uuid not null,
  lease_id uuid not null,
  read_at timestamptz,
  notified_at timestamptz,
  primary key (message_id, recipient_id)
);
create index on message_recipients (recipient_id, lease_id) where read_at is null;
create index on message_recipients (lease_id) where read_at is null and notified_at is null;
create index on message_recipients (recipient_id, lease_id, notified_at);
