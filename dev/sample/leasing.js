import { plusDays, plusMonths } from '@gablebook/rules/calendar.js';
import { addMethod, enterPaperLease, joinAsLandlord, signLease } from '../acting/steps.js';
import { LANDLORD, LEASE_TERMS, PROPERTIES } from './portfolio.js';

const RENT_RISE_CENTS = 2500;

export function planLeasing(story) {
  story.properties.push(...structuredClone(PROPERTIES));
  story.on(story.date(0, -12), () => addProperties(story));
  for (const property of story.properties) {
    for (const unit of property.units) {
      for (const tenancy of unit.tenancies) {
        const startOn = story.date(tenancy.from, tenancy.day);
        story.tenancies.push({ ...tenancy, property, unit, startOn });
      }
    }
  }
  for (const tenancy of story.tenancies) planTenancy(story, tenancy);
}

async function addProperties(story) {
  story.landlord = await joinAsLandlord(story.site, LANDLORD);
  await addMethod(story.site, story.landlord, 'payout');
  for (const property of story.properties) {
    property.id = (await story.landlord.post('/properties', property)).id;
    for (const unit of property.units) {
      unit.id = (await story.landlord.post('/units', { ...unit, propertyId: property.id })).id;
    }
  }
}

function planTenancy(story, tenancy) {
  if (tenancy.onPaper) return story.on(story.date(0, -11), () => enterRunningLease(story, tenancy));
  const secondYear = plusMonths(tenancy.startOn, 12);
  story.on(plusDays(tenancy.startOn, -8), () => moveIn(story, tenancy));
  if (tenancy.leaves) return story.on(plusDays(secondYear, 8), () => settle(story, tenancy));
  return story.on(plusDays(secondYear, -35), () => renew(story, tenancy, secondYear));
}

const termsOf = ({ unit, tenants }, startOn) => ({
  unitId: unit.id,
  tenants,
  startOn,
  endOn: plusDays(plusMonths(startOn, 12), -1),
  rentCents: unit.rentCents,
  depositCents: unit.depositCents,
  dueDay: 1,
  graceDays: 5,
  lateFeeType: 'percent',
  lateFeeValue: 5,
  terms: LEASE_TERMS,
});

async function enterRunningLease({ landlord }, tenancy) {
  const tenants = tenancy.tenants.map(({ name }) => ({ name }));
  const terms = {
    ...termsOf(tenancy, tenancy.startOn),
    tenants,
    terms: null,
    monthToMonth: true,
    depositHeld: true,
  };
  tenancy.lease = await enterPaperLease(landlord, terms);
}

async function moveIn({ site, landlord }, tenancy) {
  const { lease, tenants } = await signLease(site, landlord, termsOf(tenancy, tenancy.startOn));
  const method = tenancy.pays === 'card' ? 'card' : 'ach';
  const paymentMethodRef = await addMethod(site, tenants[0], method);
  Object.assign(tenancy, { lease, tenant: tenants[0], payWith: { method, paymentMethodRef } });
}

async function renew({ site, landlord }, tenancy, startOn) {
  const rentCents = tenancy.unit.rentCents + RENT_RISE_CENTS;
  const terms = { ...termsOf(tenancy, startOn), rentCents, previousLeaseId: tenancy.lease.id };
  tenancy.renewal = (await signLease(site, landlord, terms)).lease;
  await landlord.patch(`/units/${tenancy.unit.id}`, { rentCents });
}

async function settle({ landlord }, { lease, pays }) {
  const [note, amountCents] =
    pays === 'leavesOwing' ? ['Bedroom carpet replaced', 60_000] : ['Oven cleaning', 8500];
  const { today } = await landlord.get(`/leases/${lease.id}`);
  await landlord.post('/charges', {
    leaseId: lease.id,
    kind: 'other',
    amountCents,
    note,
    dueOn: today,
  });
  const { balanceCents, depositHeldCents } = await landlord.get(`/leases/${lease.id}/ledger`);
  await landlord.post(`/leases/${lease.id}/deposit-settlement`, {
    applyCents: Math.min(balanceCents, depositHeldCents),
  });
}

/** The lease under which a tenancy runs on a date. */
export const leaseOn = ({ lease, renewal }, date) => (renewal?.startOn <= date ? renewal : lease);
