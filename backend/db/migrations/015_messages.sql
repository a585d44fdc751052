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

-- The order of a landlord's thread list, maintained by the triggers below. It is 0 without a message.
alter table leases add last_message_seq bigint not null default 0;
create index on leases (owner_id, last_message_seq, seq);

create function update_last_message_seq() returns trigger language plpgsql as $$
begin
  update leases l
  set last_message_seq = coalesce((select max(seq) from messages where lease_id = l.id), 0)
  where id = any(array(select distinct lease_id from changed));
  return null;
end $$;

create trigger track_inserted after insert on messages
  referencing new table as changed for each statement execute function update_last_message_seq();
create trigger track_deleted after delete on messages
  referencing old table as changed for each statement execute function update_last_message_seq();
