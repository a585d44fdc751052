create table charges (
  id uuid primary key,
  seq bigint generated always as identity,
  owner_id uuid not null,
  property_id uuid not null,
  unit_id uuid not null,
  lease_id uuid not null references leases,
  kind text not null check (kind in ('rent', 'late_fee', 'deposit', 'other')),
  amount_cents bigint not null check (amount_cents > 0),
  due_on date not null,
  note text,
  -- Set on scheduled rent alone.
  period_start date,
  period_end date,
  -- The lease's `shortened_on` when the rent was created.
  rescheduled_on date,
  -- Set on an automatic late fee alone: the rent that it is for.
  rent_charge_id uuid references charges,
  work_order_id uuid,
  void_reason text
    check (void_reason in ('by_landlord', 'lease_ended', 'rent_voided', 'paid_in_grace')),
  voided_at timestamptz,
  created_at timestamptz not null,
  -- These four are rebuilt from allocations and credits whenever one changes.
  status text not null check (status in ('open', 'paid', 'void')),
  paid_cents bigint not null check (paid_cents >= 0),
  pending_cents bigint not null check (pending_cents >= 0),
  credited_cents bigint not null check (credited_cents >= 0),
  check (paid_cents + pending_cents + credited_cents <= amount_cents),
  check (void_reason is null or paid_cents + pending_cents = 0),
  unique (lease_id, period_start)
);
create unique index on charges (rent_charge_id) where rent_charge_id is not null and void_reason is null;
create index on charges (owner_id, due_on, seq) include (property_id, unit_id, amount_cents, void_reason);
create index on charges (owner_id, due_on) where credited_cents > 0;
create index on charges (owner_id, lease_id) where status = 'open';
create index on charges (work_order_id) where work_order_id is not null;

create table payments (
  id uuid primary key,
  seq bigint generated always as identity,
  owner_id uuid not null,
  lease_id uuid not null references leases,
  payer_id uuid references users,
  amount_cents bigint not null check (amount_cents > 0),
  method text not null check (method in ('ach', 'card', 'offline')),
  status text not null check (status in ('pending', 'succeeded', 'failed', 'refunded')),
  -- The day it was started or received, beside the day it was entered.
  paid_on date not null,
  recorded_on date not null,
  -- For autopay, the due date that it ran for. It counts as on time even if we ran late.
  autopay_due_on date,
  from_deposit boolean not null,
  -- True if the landlord limited the payment to some charges, so it was not split in the usual order.
  has_selected_charges boolean not null default false,
  payment_method_ref text,
  method_label text,
  processor_ref text,
  note text,
  -- The day it failed, came back or was undone, and why.
  ended_on date,
  end_reason text check (end_reason in ('declined', 'returned', 'bounced', 'mistake')),
  created_at timestamptz not null,
  check ((ended_on is not null) = (status in ('failed', 'refunded'))),
  unique (lease_id, autopay_due_on)
);
create index on payments (owner_id, paid_on, seq);
create index on payments (lease_id, paid_on, seq) include (amount_cents, ended_on)
  where status in ('succeeded', 'refunded');
create index on payments (lease_id) where status = 'pending';
create index on payments (created_at) where status = 'pending' and processor_ref is null;

alter table transactions add foreign key (payment_id) references payments;

create table allocations (
  id uuid primary key,
  owner_id uuid not null,
  lease_id uuid not null,
  payment_id uuid not null references payments,
  charge_id uuid not null references charges,
  amount_cents bigint not null check (amount_cents > 0),
  applied_on date not null
);
create index on allocations (lease_id, payment_id);

create table credits (
  id uuid primary key,
  seq bigint generated always as identity,
  owner_id uuid not null,
  lease_id uuid not null,
  charge_id uuid not null references charges,
  amount_cents bigint not null check (amount_cents > 0),
  credited_on date not null,
  note text not null,
  created_at timestamptz not null
);
create index on credits (lease_id, charge_id);
create index on credits (owner_id, credited_on);

-- Deposit money that moved other than by paying a deposit charge.
create table deposit_entries (
  id uuid primary key,
  seq bigint generated always as identity,
  owner_id uuid not null,
  lease_id uuid not null references leases,
  kind text not null check (kind in ('already_held', 'applied', 'returned', 'settlement_undone')),
  amount_cents bigint not null,
  entered_on date not null,
  created_at timestamptz not null,
  check (amount_cents <> 0 and (amount_cents < 0) = (kind in ('applied', 'returned')))
);
create index on deposit_entries (lease_id);

create table autopays (
  id uuid primary key default gen_random_uuid(),
  lease_id uuid not null unique references leases,
  tenant_id uuid not null references users,
  payment_method_ref text not null,
  method text not null check (method in ('ach', 'card')),
  method_label text not null,
  active boolean not null,
  -- Rent due before this day is not autopay's to take. Each run moves it on.
  from_on date not null
);
create index on autopays (tenant_id);

-- The tables below hold no facts. They are rebuilt from those above, in the writing transaction.

-- What comes next on each lease, so that a scheduled run with nothing to do reads nothing.
create table ledger_outlooks (
  id uuid primary key references leases,
  owner_id uuid not null,
  property_id uuid not null,
  next_work_on date,
  next_reminder_on date,
  next_rent_on date,
  next_rent_cents bigint
);
create index on ledger_outlooks (next_work_on) where next_work_on is not null;
create index on ledger_outlooks (next_reminder_on) where next_reminder_on is not null;
create index on ledger_outlooks (owner_id, next_rent_on) where next_rent_on is not null;

-- One row per stretch of days over which a charge had the same unpaid amount. As of a day D,
-- what was owed is the rows with from_on <= D < until_on. An open stretch ends on 9999-12-31.
create table unpaid_stretches (
  charge_id uuid not null,
  owner_id uuid not null,
  property_id uuid not null,
  unit_id uuid not null,
  lease_id uuid not null,
  kind text not null,
  due_on date not null,
  from_on date not null,
  until_on date not null check (until_on > from_on),
  cents bigint not null check (cents > 0),
  primary key (charge_id, from_on)
);
-- Most stretches are short, and one that covers a day ends soon after it. Indexing them separately
-- lets a query for a past day skip those of all later months.
create index short_unpaid_stretches on unpaid_stretches (owner_id, until_on, from_on)
  include (property_id, unit_id, lease_id, kind, due_on, cents) where until_on - from_on <= 31;
create index long_unpaid_stretches on unpaid_stretches (owner_id, until_on, from_on)
  include (property_id, unit_id, lease_id, kind, due_on, cents) where until_on - from_on > 31;

-- The same, for the deposit that a lease held.
create table deposit_stretches (
  lease_id uuid not null,
  owner_id uuid not null,
  property_id uuid not null,
  unit_id uuid not null,
  from_on date not null,
  until_on date not null check (until_on > from_on),
  cents bigint not null check (cents > 0),
  primary key (lease_id, from_on)
);
create index deposit_stretches_by_end on deposit_stretches (owner_id, until_on, from_on);
