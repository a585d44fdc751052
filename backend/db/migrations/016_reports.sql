-- The rent roll reads units from this index in order, which avoids sorting them by an ICU collation.
create index on units (owner_id, property_id, label, id)
  include (beds, baths, rent_cents, archived_on);

-- Delinquency checks here whether a renewal continues a lease that has ended.
create index on leases (tenancy_id, last_day) where activated_on is not null;
