// One landlord's account with a record of every kind, for the tests that call every route.
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { contextOf } from '../../../backend/context.js';
import { runSchedule } from '../../../backend/workflows/scheduled-run.js';
import { inviteCodeFor } from '../../../dev/acting/steps.js';
import {
  createDraftListing,
  createPublishedListing,
  findApplicationKey,
  submitApplication,
} from '../listings.js';
import { enableAutopay, setCreditReporting } from '../rent-options.js';
import { ALDER_COURT, addUnit, leaseOut, usualTerms, vacantUnit } from '../rentals.js';
import { addExpense } from '../reports.js';
import { createOrder } from '../work-orders.js';

/** March's rent is overdue, and April's can be paid early and has had its first reminder. */
export const PORTFOLIO_TODAY = '2027-03-29';

export const RENEWAL_DATES = { startOn: '2028-03-01', endOn: '2029-02-28' };

/** The pixels are random, because the server stores identical uploads as one file. */
export const createUniqueImage = () =>
  sharp(randomBytes(12), { raw: { width: 2, height: 2, channels: 3 } })
    .png()
    .toBuffer();

const uploadImage = async (user) => (await user.upload(await createUniqueImage())).id;

/**
 * Returns `{users, valuesByAudience, values}`. `valuesByAudience` groups ids, codes and marker texts
 * by who may read them, and `values` holds them all. `prefix` makes addresses and markers unique.
 */
export async function createPortfolio(server, prefix) {
  const createPerson = (role) => ({
    name: `${prefix} ${role}`,
    email: `${prefix}.${role}@example.com`,
  });
  const building = await vacantUnit(server, { owner: createPerson('landlord') });
  const { landlord, property, unit } = building;
  const formerRental = await leaseOut(server, building, {
    tenants: [createPerson('former')],
    startOn: '2026-03-01',
    endOn: '2027-02-28',
    depositCents: 50_000,
    depositHeld: true,
  });
  await landlord.post(`/leases/${formerRental.lease.id}/deposit-settlement`, { applyCents: 0 });
  const neighborRental = await leaseOut(
    server,
    { ...building, unit: await addUnit(landlord, property, { label: '3C' }) },
    { tenants: [createPerson('neighbor')] },
  );
  const leaseText = `${prefix}-lease-marker`;
  const rental = await leaseOut(server, building, {
    tenants: [createPerson('tenant')],
    depositCents: 50_000,
    depositHeld: true,
    terms: leaseText,
  });

  const landlordText = `${prefix}-landlord-marker`;
  const { publicValues, ...vacancyValues } = await addVacancyRecords(server, rental, {
    text: landlordText,
    applicant: createPerson('applicant'),
  });
  const valuesByAudience = {
    public: publicValues,
    building: {
      landlordId: landlord.user.id,
      propertyId: property.id,
      unitId: unit.id,
      settledLeaseId: formerRental.lease.id,
    },
    lease: await addLeaseRecords(rental, leaseText),
  };
  valuesByAudience.landlord = {
    ...vacancyValues,
    ...(await addLandlordRecords(rental, valuesByAudience.lease.orderId, landlordText)),
  };
  valuesByAudience.tenant = await addTenantRecords(rental);
  await runSchedule(contextOf(server));
  await server.finishWork();
  valuesByAudience.lease.autopayId = (await rental.tenant.get('/autopays')).items[0].id;
  valuesByAudience.lease.reminderId = (await rental.tenant.get('/reminders')).items[0].id;

  return {
    users: {
      landlord,
      tenant: rental.tenant,
      neighbor: neighborRental.tenant,
      formerTenant: formerRental.tenant,
      invitee: await server.signIn(vacancyValues.applicantEmail),
      visitor: server.visitor,
    },
    valuesByAudience,
    values: Object.assign({}, ...Object.values(valuesByAudience)),
  };
}

/** Adds what the landlord and the lease's tenant share. */
async function addLeaseRecords({ landlord, tenant, unit, lease, charge, receive }, text) {
  const sendDocument = async (fields) => {
    const draft = await landlord.post('/documents', { leaseId: lease.id, title: text, ...fields });
    return landlord.post(`/documents/${draft.id}/send`);
  };
  const sentDocument = await sendDocument({ fileId: await uploadImage(landlord) });
  const voidDocument = await sendDocument({ terms: text });
  await landlord.post(`/documents/${voidDocument.id}/void`);
  const { signatures } = await tenant.get(`/documents/${lease.documentId}`);

  const orderPhotoId = await uploadImage(tenant);
  const order = await createOrder(tenant, unit, { entryNote: text, photoIds: [orderPhotoId] });
  const completedOrder = await createOrder(tenant, unit, { description: text });
  await landlord.post(`/work-orders/${completedOrder.id}/completion`, { amountCents: 9_000 });

  const messagePhotoId = await uploadImage(landlord);
  const messagesPath = `/leases/${lease.id}/messages`;
  await tenant.post(messagesPath, { body: text });
  const message = await landlord.post(messagesPath, { body: text, photoId: messagePhotoId });

  return {
    leaseText: text,
    leaseId: lease.id,
    tenantId: tenant.user.id,
    tenantName: tenant.user.name,
    tenantEmail: tenant.user.email,
    paymentId: (await receive(10_000, { note: text })).id,
    chargeId: (await charge(5_000, { note: text })).id,
    sentDocumentId: sentDocument.id,
    sentFileId: sentDocument.fileId,
    voidDocumentId: voidDocument.id,
    leaseDocumentId: lease.documentId,
    signatureId: signatures[0].id,
    signatureImageId: signatures[0].imageUrl.split('/').at(-1),
    orderId: order.id,
    orderPhotoId,
    completedOrderId: completedOrder.id,
    messageId: message.id,
    messagePhotoId,
  };
}

/** Adds the landlord's books, and the drafts and notes on the lease that its tenant must not see. */
async function addLandlordRecords({ landlord, tenant, property, unit, lease }, orderId, text) {
  const receiptId = await uploadImage(landlord);
  const draftFileId = await uploadImage(landlord);
  const privatePhotoId = await uploadImage(landlord);
  const photoIds = [privatePhotoId];
  const draftLease = await landlord.post(
    '/leases',
    usualTerms(unit, {
      ...RENEWAL_DATES,
      previousLeaseId: lease.id,
      tenants: [tenant.user],
      terms: text,
      fileId: draftFileId,
    }),
  );
  const draftDocument = await landlord.post('/documents', {
    leaseId: lease.id,
    title: text,
    fileId: draftFileId,
  });
  const draftListing = await createDraftListing({ landlord, unit }, { title: text, photoIds });
  const expense = await addExpense(landlord, { propertyId: property.id, note: text, receiptId });
  const cost = await landlord.post(`/work-orders/${orderId}/costs`, {
    description: text,
    amountCents: 12_000,
    receiptId,
  });
  await landlord.post(`/work-orders/${orderId}/comments`, { body: text, photoIds, private: true });
  const privateOrder = await createOrder(landlord, unit, { description: text });
  await landlord.patch(`/work-orders/${privateOrder.id}`, { vendorName: text });

  return {
    landlordText: text,
    emptyPropertyId: (await landlord.post('/properties', { ...ALDER_COURT, name: text })).id,
    draftLeaseId: draftLease.id,
    draftDocumentId: draftDocument.id,
    draftFileId,
    draftListingId: draftListing.id,
    draftListingSlug: draftListing.publicSlug,
    expenseId: expense.id,
    costId: cost.id,
    receiptId,
    privatePhotoId,
    privateOrderId: privateOrder.id,
  };
}

/** Adds a listed unit, two applications to it, and a lease that was sent to one applicant. */
async function addVacancyRecords(server, { landlord, property }, { text, applicant }) {
  const unit = await addUnit(landlord, property, { label: '4D' });
  const listingPhotoId = await uploadImage(landlord);
  const listing = await createPublishedListing({ landlord, unit }, { photoIds: [listingPhotoId] });
  const application = await submitApplication(server, listing, {
    applicantEmail: applicant.email,
    employer: text,
  });
  const screenedApplication = await submitApplication(server, listing, { employer: text });
  const { screening } = await landlord.post(`/applications/${screenedApplication.id}/screening`);
  const lease = await landlord.post('/leases', usualTerms(unit, { tenants: [applicant] }));
  await landlord.post(`/leases/${lease.id}/send`);
  const [invite] = (await landlord.get(`/invites?leaseId=${lease.id}`)).items;

  return {
    publicValues: { listingId: listing.id, publicSlug: listing.publicSlug, listingPhotoId },
    vacantUnitId: unit.id,
    applicantEmail: applicant.email,
    applicationId: application.id,
    screenedApplicationId: screenedApplication.id,
    screeningReportId: screening.id,
    applicationKey: await findApplicationKey(server, applicant.email),
    sentLeaseId: lease.id,
    inviteId: invite.id,
    partyId: invite.partyId,
    inviteCode: await inviteCodeFor(server, applicant.email),
  };
}

/** Adds what only the tenant may read. */
async function addTenantRecords(rental) {
  const { tenant } = rental;
  await enableAutopay(rental);
  await setCreditReporting(rental, true);
  return {
    bankRef: tenant.bankRef,
    paymentMethodId: (await tenant.get('/payment-methods')).items[0].id,
    enrollmentId: (await tenant.get('/credit-reporting-enrollments')).items[0].id,
    noticeId: (await tenant.get('/notices')).items[0].id,
    deviceCredential: tenant.deviceCredential,
  };
}
