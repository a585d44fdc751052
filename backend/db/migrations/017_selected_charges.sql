-- True if the landlord limited the payment to some charges, so it was not split in the usual order.
alter table payments add has_selected_charges boolean not null default false;
