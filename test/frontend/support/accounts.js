// Creates test data over HTTP. Addresses are unique, because all test files share one server.
import { randomUUID } from 'node:crypto';
import axios from 'axios';

/** An axios error has circular references, which crash the Jest worker that reports it. */
function throwPlainError({ config, message, response }) {
  throw new Error(`${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`);
}

const server = axios.create({ baseURL: process.env.EXPO_PUBLIC_API_URL });
server.interceptors.response.use(null, throwPlainError);

const MINIMAL_PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

export const createEmail = () => `${randomUUID()}@example.com`;

/** Returns the first capture group of `pattern` in the newest matching mail to `email`. */
export async function findInMail(email, pattern) {
  const { data } = await server.get('/dev/outbox', { params: { to: email } });
  return data.items.map(({ text }) => pattern.exec(text)?.[1]).find(Boolean);
}

export const findSignInCode = (email) => findInMail(email, /code is (\d{6})/);

/** Returns `{email, api, deviceCredential}`. `api` is a signed-in axios instance that resolves to the body. */
async function createAccount(email = createEmail()) {
  const { data } = await server.post('/dev/tokens', { email });
  const api = axios.create({
    baseURL: `${server.defaults.baseURL}/api`,
    headers: { Authorization: `Bearer ${data.token}` },
  });
  api.interceptors.response.use((response) => response.data, throwPlainError);
  return { email, api, deviceCredential: data.deviceCredential };
}

export const addPaymentMethod = ({ email }, method) =>
  server.post('/dev/payment-methods', { email, method });

export async function createLandlord() {
  const landlord = await createAccount();
  await landlord.api.patch('/me', { name: 'Dana Whitfield', role: 'landlord' });
  await addPaymentMethod(landlord, 'payout');
  return landlord;
}

export async function createVacantUnit() {
  const landlord = await createLandlord();
  const property = await landlord.api.post('/properties', {
    name: 'Alder Court',
    street: '412 Alder Court',
    city: 'Columbus',
    state: 'OH',
    zip: '43206',
    type: 'multi',
  });
  const unit = await landlord.api.post('/units', {
    propertyId: property.id,
    label: '2B',
    beds: 1,
    baths: 1,
    rentCents: 100_000,
    depositCents: 0,
  });
  return { landlord, property, unit };
}

/** Creates an active lease whose first rent of $1,000 is due today, March 1, 2027. */
export async function createRental() {
  const { landlord, property, unit } = await createVacantUnit();
  const tenant = await createAccount();
  const draft = await landlord.api.post('/leases', {
    unitId: unit.id,
    tenants: [{ name: 'Sam Ferreira' }],
    startOn: '2027-03-01',
    endOn: '2028-02-29',
    rentCents: 100_000,
    dueDay: 1,
    depositCents: 0,
  });
  const signedCopy = await landlord.api.postForm('/media', { file: MINIMAL_PDF });
  const lease = await landlord.api.post(`/leases/${draft.id}/signed-on-paper`, {
    fileId: signedCopy.id,
    signedOn: '2027-03-01',
  });
  await landlord.api.post('/invites', {
    leaseId: lease.id,
    partyId: lease.tenants[0].id,
    email: tenant.email,
  });
  await tenant.api.post('/invites/redeem', {
    code: await findInMail(tenant.email, /\/invite\/(\w{8})/),
  });
  await addPaymentMethod(tenant, 'ach');
  return { landlord, tenant, property, unit, lease };
}

export async function publishListing({ landlord, unit }) {
  const draft = await landlord.api.post('/listings', {
    unitId: unit.id,
    title: 'Sunny one-bedroom',
    description: 'Top floor.',
    rentCents: 115_000,
    availableOn: '2028-03-01',
  });
  return landlord.api.post(`/listings/${draft.id}/publish`);
}

/** Applies to `listing` as Nadia Brooks, with consent to screening. Returns her e-mail address. */
export async function submitApplication(listing) {
  const applicantEmail = createEmail();
  await server.post(`/api/public/listings/${listing.publicSlug}/applications`, {
    applicantEmail,
    fullName: 'Nadia Brooks',
    dob: '1991-04-23',
    monthlyIncomeCents: 460_000,
    employer: '',
    priorAddress: '9 Elm Street',
    consent: true,
  });
  return applicantEmail;
}
