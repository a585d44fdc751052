create table transactions (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  owner_id uuid not null references users,
  property_id uuid references properties,
  lease_id uuid references leases,
  payment_id uuid,
  work_order_id uuid,
  type text not null check (type in ('income', 'expense')),
  category text not null,
  amount_cents bigint not null,
  date date not null,
  receipt_id uuid references media,
  note text,
  folded_note text generated always as (fold_text(note)) stored,
  created_at timestamptz not null,
  -- Only a payment that came back is booked below zero.
  check (amount_cents > 0 or (amount_cents < 0 and payment_id is not null))
);
create index on transactions (owner_id, date, seq) include (property_id, category, amount_cents);
create index on transactions (property_id, date, seq) include (category, amount_cents);
create index on transactions (lease_id) where lease_id is not null;
create index on transactions (receipt_id) where receipt_id is not null;
create unique index on transactions (payment_id, category, (amount_cents > 0))
  where payment_id is not null;
-- A search term is an OR over several columns, which avoids a full scan only if each has an index.
create index on transactions (owner_id, category);
create index on transactions (owner_id, abs(amount_cents));
create index on transactions using gin (owner_id, folded_note gin_trgm_ops)
  with (gin_pending_list_limit = 512) where folded_note is not null;

create table daily_sums (
  owner_id uuid not null,
  date date not null,
  category text not null,
  amount_cents bigint not null,
  entry_count integer not null,
  primary key (owner_id, date, category)
);

-- `date` is the first day of the month.
create table monthly_sums (like daily_sums including all);

-- A statement-level trigger, which is many times faster on a bulk write than a row-level one.
-- Its argument is 1 for new rows and -1 for old rows.
create function update_entry_sums() returns trigger language plpgsql as $$
declare
  direction integer := tg_argv[0];
begin
  insert into daily_sums as sums
  select owner_id, date, category, direction * sum(amount_cents), direction * count(*)
  from changed group by 1, 2, 3 order by 1, 2, 3
  on conflict (owner_id, date, category) do update
  set amount_cents = sums.amount_cents + excluded.amount_cents,
      entry_count = sums.entry_count + excluded.entry_count;

  insert into monthly_sums as sums
  select owner_id, date_trunc('month', date::timestamp)::date, category,
    direction * sum(amount_cents), direction * count(*)
  from changed group by 1, 2, 3 order by 1, 2, 3
  on conflict (owner_id, date, category) do update
  set amount_cents = sums.amount_cents + excluded.amount_cents,
      entry_count = sums.entry_count + excluded.entry_count;
  return null;
end $$;

create trigger sum_inserted after insert on transactions
  referencing new table as changed for each statement execute function update_entry_sums('1');
create trigger sum_deleted after delete on transactions
  referencing old table as changed for each statement execute function update_entry_sums('-1');
create trigger sum_updated_from after update on transactions
  referencing old table as changed for each statement execute function update_entry_sums('-1');
create trigger sum_updated_to after update on transactions
  referencing new table as changed for each statement execute function update_entry_sums('1');
