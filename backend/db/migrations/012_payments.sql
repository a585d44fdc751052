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
