create table work_orders (
  id uuid primary key,
  owner_id uuid not null references users,
  number integer not null,
  property_id uuid not null references properties,
  unit_id uuid references units,
  -- The lease whose tenants can see the order.
  lease_id uuid references leases,
  created_by uuid references users on delete set null,
  creator_role text not null check (creator_role in ('landlord', 'tenant')),
  category text not null check (category in ('plumbing', 'electrical', 'appliance', 'hvac', 'other')),
  priority text not null check (priority in ('low', 'normal', 'urgent')),
  status text not null check (status in ('open', 'in_progress', 'completed', 'cancelled')),
  title text not null,
  description text not null,
  photo_ids uuid[] not null,
  entry_permitted boolean not null,
  entry_note text,
  hold_reason text,
  target_on date not null,
  has_custom_target boolean not null default false,
  vendor_name text,
  vendor_phone text,
  -- The visit window is wall-clock time at the property, as HH:MM.
  visit_on date,
  visit_start_time text,
  visit_end_time text,
  -- Null once the reminder is sent or dropped.
  visit_reminder_on date,
  created_on date not null,
  closed_on date,
  -- When a tenant confirmed that the completed work fixed the problem.
  confirmed_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  -- The list order as one indexable value: a group, then a day, then the number. Urgent orders come
  -- first, then other active orders by target date, then closed orders, latest first.
  sort_key bigint not null generated always as (
    case
      when closed_on is not null then 3e15 - (closed_on - date '1900-01-01') * 1e9 - number
      when priority = 'urgent' then (target_on - date '1900-01-01') * 1e9 + number
      else 1e15 + (target_on - date '1900-01-01') * 1e9 + number
    end) stored,
  -- Maintained by the triggers below.
  search_text text not null,
  unique (owner_id, number),
  check (lease_id is null or unit_id is not null),
  check ((closed_on is not null) = (status in ('completed', 'cancelled'))),
  check (hold_reason is null or closed_on is null)
);
create index on work_orders (owner_id, sort_key) include (id, category, priority);
create index on work_orders (owner_id, status, sort_key) include (id, category, priority);
create index on work_orders (owner_id, sort_key) where closed_on is null;
create index on work_orders (owner_id, lower(vendor_name), sort_key);
create index on work_orders (property_id, sort_key);
create index on work_orders (unit_id, sort_key);
create index on work_orders (lease_id) where lease_id is not null;
create index on work_orders (visit_reminder_on) where visit_reminder_on is not null;
-- Without fastupdate there is no pending list, which every search would have to scan.
create index on work_orders using gin (owner_id, search_text gin_trgm_ops) with (fastupdate = off);

-- Lower-case words without accents or punctuation. The result holds no LIKE wildcard.
create function normalize_search_words(input text) returns text language sql immutable
  return trim(regexp_replace(
    replace(fold_text(input), '''', ''), '[[:punct:][:space:]]+', ' ', 'g'));

-- The surrounding spaces let a LIKE pattern anchor on the start or end of any word.
create function set_work_order_search_text() returns trigger language plpgsql as $$
begin
  new.search_text := ' ' || normalize_search_words(concat_ws(' ',
    new.number, new.title, new.description, new.vendor_name,
    (select name from properties where id = new.property_id),
    (select 'unit ' || label from units where id = new.unit_id))) || ' ';
  return new;
end $$;

create trigger set_search_text
  before insert or update of title, description, vendor_name, search_text on work_orders
  for each row execute function set_work_order_search_text();

-- Assigning search_text fires set_search_text, which recomputes it.
create function refresh_work_order_search_text() returns trigger language plpgsql as $$
begin
  update work_orders set search_text = '' where property_id = new.id or unit_id = new.id;
  return null;
end $$;

create trigger refresh_work_order_search after update of name on properties
  for each row when (old.name <> new.name) execute function refresh_work_order_search_text();
create trigger refresh_work_order_search after update of label on units
  for each row when (old.label <> new.label) execute function refresh_work_order_search_text();

create table work_order_events (
  id uuid primary key,
  seq bigint generated always as identity,
  work_order_id uuid not null references work_orders,
  kind text not null,
  -- The author columns are null for an event of the scheduled run. The name and role are copies,
  -- so the timeline stays readable after the author's account is deleted.
  author_id uuid references users on delete set null,
  author_name text,
  author_role text,
  is_private boolean not null,
  body text,
  photo_ids uuid[] not null,
  details jsonb not null,
  created_at timestamptz not null
);
create index on work_order_events (work_order_id, seq);

-- Posting moves a line from this table to transactions, under the same id. A posted line and its
-- expense are therefore one row, and cannot disagree.
create table unposted_costs (
  id uuid primary key,
  seq bigint generated always as identity,
  owner_id uuid not null references users,
  work_order_id uuid not null references work_orders,
  description text not null,
  amount_cents bigint not null check (amount_cents > 0),
  paid_on date not null,
  category text not null,
  receipt_id uuid references media
);
create index on unposted_costs (owner_id);
create index on unposted_costs (work_order_id);
create index on unposted_costs (receipt_id) where receipt_id is not null;

alter table charges add foreign key (work_order_id) references work_orders;
alter table transactions add foreign key (work_order_id) references work_orders;
alter table transactions add check (work_order_id is null or type = 'expense');
create index on transactions (work_order_id) where work_order_id is not null;

create view work_order_costs as
  select id, seq, owner_id, work_order_id, description, amount_cents, paid_on, category, receipt_id,
    false as is_posted
  from unposted_costs
  union all
  select id, seq, owner_id, work_order_id, coalesce(note, ''), amount_cents, date, category, receipt_id,
    true
  from transactions
  where work_order_id is not null;
