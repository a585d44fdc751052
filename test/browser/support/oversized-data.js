// One portfolio that fills every screen, with very long names and seven-figure amounts.
import { pdfWith } from '../../../dev/acting/files.js';
import {
  createPublishedListing,
  findApplicationKey,
  submitApplication,
} from '../../support/listings.js';
import { uploadPhoto } from '../../support/media.js';
import { addUnit, leaseOut, usualTerms, vacantUnit } from '../../support/rentals.js';
import { createOrder } from '../../support/work-orders.js';

const AMOUNT_CENTS = 234_567_890;
const LONG_NOTE =
  'Replaced the boiler, the risers and every radiator valve, as agreed with the building committee';
export const LANDLORD = {
  name: 'Alexandria-Wilhelmina Featherstonehaugh de la Cruz',
  email: 'alexandriawilhelmina.featherstonehaugh@management.example.com',
};
export const TENANTS = [
  {
    name: 'Maximiliano-Bartholomew Wolfeschlegelsteinhausenbergerdorff',
    email: 'maximiliano.wolfeschlegelsteinhausenbergerdorff@example.com',
  },
  { name: 'Oluwadamilola Chukwuemeka-Abubakar', email: 'oluwadamilola@example.com' },
];

export const PROPERTY_NAME = 'The Residences at Northumberland Heights Waterfront Commons';
export const UNIT_LABEL = 'Penthouse 14B, North Tower (garden entrance)';
export const LISTING_TITLE =
  'Extraordinarily spacious twelve-bedroom penthouse with a wraparound terrace and river views';

async function createRentalInArrears(server) {
  const rental = await vacantUnit(server, {
    owner: LANDLORD,
    property: {
      name: PROPERTY_NAME,
      street: '12345 Old Northumberland Waterfront Boulevard Southwest',
      city: 'Washington Court House',
    },
  });
  const amounts = { rentCents: AMOUNT_CENTS, depositCents: AMOUNT_CENTS };
  await rental.landlord.patch(`/units/${rental.unit.id}`, { label: UNIT_LABEL, ...amounts });
  const leased = await leaseOut(server, rental, { tenants: TENANTS, ...amounts });
  await server.travelTo('2027-03-01');
  const payment = await leased.pay(2 * AMOUNT_CENTS);
  await server.travelTo('2027-04-12');
  await leased.receive(AMOUNT_CENTS / 2, { note: LONG_NOTE });
  await leased.charge(AMOUNT_CENTS, { note: LONG_NOTE });
  return { ...leased, payment };
}

async function createVacancy(server, { landlord, property }) {
  const unit = await addUnit(landlord, property, {
    label: 'Penthouse 15C, South Tower (riverside entrance)',
    rentCents: AMOUNT_CENTS,
  });
  const photos = [await uploadPhoto(landlord, 'Terrace'), await uploadPhoto(landlord, 'Kitchen')];
  const listing = await createPublishedListing(
    { landlord, unit },
    { title: LISTING_TITLE, rentCents: AMOUNT_CENTS, photoIds: photos.map(({ id }) => id) },
  );
  const application = await submitApplication(server, listing, {
    fullName: 'Anastasia-Evangeline Papadimitriou-Vandenberghe',
    applicantEmail: 'anastasiaevangeline.papadimitriouvandenberghe@example.com',
    employer: 'Northumberland Intercontinental Shipping and Logistics Corporation',
    monthlyIncomeCents: 3 * AMOUNT_CENTS,
  });
  await landlord.post(`/applications/${application.id}/screening`);
  const draftTerms = usualTerms(unit, {
    tenants: [{ name: application.fullName, email: application.applicantEmail }],
    rentCents: AMOUNT_CENTS,
    depositCents: AMOUNT_CENTS,
  });
  return {
    listing,
    application,
    applicationKey: await findApplicationKey(server, application.applicantEmail),
    draftLease: await landlord.post('/leases', draftTerms),
  };
}

async function createOrderInProgress({ landlord, tenant, unit }) {
  const order = await createOrder(tenant, unit, {
    description: `Water is pouring through the ceiling of the upstairs guest bathroom. ${LONG_NOTE}.`,
    priority: 'urgent',
    entryNote: LONG_NOTE,
    photoIds: [(await uploadPhoto(tenant, 'Leak')).id],
  });
  const path = `/work-orders/${order.id}`;
  await landlord.patch(path, {
    status: 'in_progress',
    vendorName: 'Schwarzenberger-Castellanos Plumbing, Heating and Air Conditioning',
    vendorPhone: '614-555-0142',
    visitOn: '2027-04-14',
    visitStartTime: '10:30',
    visitEndTime: '12:30',
  });
  await landlord.post(`${path}/costs`, { description: LONG_NOTE, amountCents: AMOUNT_CENTS });
  await tenant.post(`${path}/comments`, { body: LONG_NOTE });
  return order;
}

async function createExpense({ landlord, property }) {
  const receipt = await landlord.upload(pdfWith(['Receipt']));
  return landlord.post('/transactions', {
    type: 'expense',
    category: 'cleaning_maintenance',
    amountCents: 4 * AMOUNT_CENTS,
    date: '2027-04-05',
    note: LONG_NOTE,
    propertyId: property.id,
    receiptId: receipt.id,
  });
}

/** Returns the API clients `landlord` and `tenant`, and one resource of each kind. */
export async function createOversizedData(server) {
  const rental = await createRentalInArrears(server);
  const vacancy = await createVacancy(server, rental);
  const order = await createOrderInProgress(rental);
  const expense = await createExpense(rental);
  for (const sender of [rental.landlord, rental.tenant])
    await sender.post(`/leases/${rental.lease.id}/messages`, { body: LONG_NOTE });
  await server.finishWork();
  return { ...rental, ...vacancy, order, expense };
}
