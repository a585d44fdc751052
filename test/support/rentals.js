import { addMethod, joinAsLandlord, signLease } from '../../dev/acting/steps.js';

export const DANA = { name: 'Dana Whitfield', email: 'dana@example.com' };
export const SAM = { name: 'Sam Ferreira', email: 'sam@example.com' };
export const RUTH = { name: 'Ruth Okafor', email: 'ruth@example.com' };

export const ALDER_COURT = {
  name: 'Alder Court',
  street: '412 Alder Court',
  city: 'Columbus',
  state: 'OH',
  zip: '43206',
  type: 'multi',
};

const UNIT = { label: '2B', beds: 1, baths: 1, rentCents: 100_000, depositCents: 0 };

/** From March 2027: rent of $1,000, due on the 1st, with five days of grace and a 5% fee. */
export const usualTerms = (unit, changes) => ({
  unitId: unit.id,
  tenants: [SAM],
  startOn: '2027-03-01',
  endOn: '2028-02-29',
  rentCents: 100_000,
  dueDay: 1,
  depositCents: 0,
  graceDays: 5,
  lateFeeType: 'percent',
  lateFeeValue: 5,
  terms: 'No smoking indoors.',
  ...changes,
});

export const addUnit = (landlord, property, changes) =>
  landlord.post('/units', { ...UNIT, propertyId: property.id, ...changes });

/** A landlord with a payout account and one vacant unit. */
export async function vacantUnit(world, { owner = DANA, property: place } = {}) {
  const landlord = await joinAsLandlord(world, owner);
  await addMethod(world, landlord, 'payout');
  const property = await landlord.post('/properties', { ...ALDER_COURT, ...place });
  return { landlord, property, unit: await addUnit(landlord, property) };
}

/** An active lease on `rental`'s unit, with the calls that tests of money keep making. */
export async function leaseOut(world, rental, terms) {
  const { landlord, unit } = rental;
  const { lease, tenants } = await signLease(world, landlord, usualTerms(unit, terms));
  for (const tenant of tenants) tenant.bankRef = await addMethod(world, tenant, 'ach');
  const leaseId = lease.id;
  const ledger = () => landlord.get(`/leases/${leaseId}/ledger`);
  return {
    ...rental,
    lease,
    tenants,
    tenant: tenants[0],
    ledger,
    /** The charges of a kind that are not void, as `[dueOn, amountCents]`. */
    charged: async (kind) =>
      (await ledger()).charges
        .filter((charge) => charge.kind === kind && charge.status !== 'void')
        .map(({ dueOn, amountCents }) => [dueOn, amountCents]),
    charge: (amountCents, more) =>
      landlord.post('/charges', { leaseId, kind: 'other', amountCents, ...more }),
    receive: (amountCents, more) =>
      landlord.post('/payments', { leaseId, amountCents, method: 'offline', ...more }),
    pay: (amountCents, payer = tenants[0]) =>
      payer.post('/payments', {
        leaseId,
        amountCents,
        method: 'ach',
        paymentMethodRef: payer.bankRef,
      }),
  };
}

export const rentedUnit = async (world, terms, options) =>
  leaseOut(world, await vacantUnit(world, options), terms);

/** What is in the books, summed by category. */
export async function booked(landlord, filters = {}) {
  const { items } = await landlord.get(
    `/transactions?${new URLSearchParams({ limit: 200, ...filters })}`,
  );
  const sums = {};
  for (const { category, amountCents } of items)
    sums[category] = (sums[category] ?? 0) + amountCents;
  return sums;
}
