-- Card and bank numbers stay with the gateway. We hold its reference and a label to show.
create table payment_methods (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  method text not null check (method in ('ach', 'card', 'payout')),
  ref text not null,
  label text not null,
  created_at timestamptz not null,
  unique (user_id, ref)
);

-- The payout account of a payment's first gateway call, so that every retry sends the same order.
alter table payments add payout_ref text;

-- Reminders that were sent. The key has no charge, since the first reminder precedes the charge.
create table reminders (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  lease_id uuid not null references leases,
  due_on date not null,
  kind text not null check (kind in ('upcoming', 'due', 'overdue', 'autopay')),
  -- Null if the reminder reached only the in-app inbox.
  channel text check (channel in ('email', 'push')),
  charge_id uuid,
  send_on date not null,
  sent_at timestamptz not null,
  unique (lease_id, due_on, kind, channel)
);
