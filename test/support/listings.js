import { vacantUnit } from './rentals.js';

export const LISTING_INPUT = {
  title: 'Sunny one-bedroom',
  description: 'Top floor.\nLaundry in the building.',
  rentCents: 115_000,
  availableOn: '2027-03-01',
};

export const APPLICATION_INPUT = {
  applicantEmail: 'nadia@example.com',
  fullName: 'Nadia Brooks',
  dob: '1991-04-23',
  monthlyIncomeCents: 460_000,
  employer: 'Riverside Hospital',
  priorAddress: '9 Elm Street, Dayton, OH 45402',
  consent: true,
};

export const createDraftListing = ({ landlord, unit }, overrides) =>
  landlord.post('/listings', { ...LISTING_INPUT, unitId: unit.id, ...overrides });

export async function createPublishedListing(rental, overrides) {
  const draft = await createDraftListing(rental, overrides);
  return rental.landlord.post(`/listings/${draft.id}/publish`);
}

/** Returns `{landlord, property, unit, listing}` for a vacant unit with a published listing. */
export async function createListedUnit(server) {
  const rental = await vacantUnit(server);
  return { ...rental, listing: await createPublishedListing(rental) };
}

export const submitApplication = (server, listing, overrides) =>
  server.visitor.post(`/public/listings/${listing.publicSlug}/applications`, {
    ...APPLICATION_INPUT,
    ...overrides,
  });

/** Returns the private key in the newest application mail to `email`. */
export async function findApplicationKey(server, email = APPLICATION_INPUT.applicantEmail) {
  const mails = await server.mailTo(email);
  return mails.map(({ text }) => /\/application\/([\w-]+)/.exec(text)?.[1]).find(Boolean);
}

/** Extends `createListedUnit` with one application: its landlord's `path` and its private `key`. */
export async function createApplication(server, overrides) {
  const rental = await createListedUnit(server);
  const application = await submitApplication(server, rental.listing, overrides);
  const key = await findApplicationKey(server, application.applicantEmail);
  return { ...rental, application, key, path: `/applications/${application.id}` };
}

/** Like `createApplication`, after the stand-in provider has handled a screening request. */
export async function createScreenedApplication(server) {
  const fixture = await createApplication(server);
  const { screening } = await fixture.landlord.post(`${fixture.path}/screening`);
  await server.finishWork();
  return { ...fixture, reportId: screening.id };
}
