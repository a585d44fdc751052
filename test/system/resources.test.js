// The conventions that outside clients rely on, checked for every entity of the data model.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { assertFields } from '../support/assert-fields.js';
import { APPLICATION_INPUT, submitApplication } from '../support/listings.js';
import { PORTFOLIO_TODAY, createPortfolio } from '../support/routes/portfolio.js';
import { startTestServer } from '../support/test-server.js';

/** For each resource: the fields that its list can filter by, and its other fields. */
const RESOURCES = {
  '/properties': { filters: 'ownerId name street city state zip type', others: 'createdAt' },
  '/units': { filters: 'propertyId label beds baths rentCents depositCents status' },
  '/listings': {
    filters: 'unitId title rentCents availableOn status publicSlug',
    others: 'description photoUrls',
  },
  '/applications': {
    filters: 'listingId applicantEmail fullName dob monthlyIncomeCents employer status',
    others: 'priorAddress consentAt',
  },
  '/screening-reports': {
    filters: 'applicationId providerRef status creditScore evictionsCount criminalRecordsCount',
    others: 'reportUrl completedAt',
  },
  '/leases': {
    filters:
      'unitId startOn endOn rentCents dueDay depositCents graceDays lateFeeType lateFeeValue documentId status',
    others: 'tenantIds',
  },
  '/documents': { filters: 'ownerId leaseId title status', others: 'fileUrl' },
  '/signatures': { filters: 'documentId userId typedName', others: 'imageUrl signedAt ip' },
  '/invites': { filters: 'leaseId email', others: 'expiresAt acceptedAt' },
  '/charges': { filters: 'leaseId kind amountCents dueOn status' },
  '/payments': {
    filters: 'leaseId payerId amountCents method processorRef status',
    others: 'chargeIds createdAt',
  },
  '/autopays': { filters: 'leaseId tenantId active', others: 'paymentMethodRef' },
  '/credit-reporting-enrollments': {
    filters: 'tenantId leaseId status',
    others: 'optedInAt lastReportedMonth',
    role: 'tenant',
  },
  '/work-orders': {
    filters: 'unitId createdBy category entryPermitted priority vendorName status',
    others: 'description photoUrls costCents updatedAt',
  },
  '/messages': { filters: 'leaseId senderId', others: 'body photoUrl sentAt readAt' },
  '/transactions': {
    filters: 'ownerId propertyId type category amountCents date paymentId',
    others: 'receiptUrl note',
  },
  '/reminders': { filters: 'chargeId sendOn channel', others: 'sentAt' },
};

let server, users, values;

before(async () => {
  server = await startTestServer({ now: PORTFOLIO_TODAY });
  ({ users, values } = await createPortfolio(server, 'owner'));
  // The due date adds an autopay payment, and the charge that the reminder was for.
  await server.travelTo('2027-04-01');
});

after(() => server.close());

const getIds = (items) => items.map(({ id }) => id);

async function listByPagesOfOne(user, path) {
  const items = [];
  let cursor = '';
  do {
    const page = await user.get(`${path}?limit=1&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

for (const [path, { filters, others, role = 'landlord' }] of Object.entries(RESOURCES)) {
  const filterFields = filters.split(' ');
  const fields = ['id', ...filterFields, ...(others?.split(' ') ?? [])];
  const listItems = async (query) =>
    (await users[role].get(`${path}?${new URLSearchParams(query)}`)).items;

  describe(path, () => {
    test("an item is readable by its id, with the data model's fields", async () => {
      const [listedItem] = await listItems();
      const item = await users[role].get(`${path}/${listedItem.id}`);
      for (const field of fields) {
        assert.notEqual(item[field], undefined, field);
        assert.deepEqual(item[field], listedItem[field], field);
      }
    });

    test('a filter named like a field returns exactly the matching items', async () => {
      const items = await listItems();
      for (const field of filterFields) {
        const value = items.findLast((item) => item[field] !== null)[field];
        const expectedIds = getIds(items.filter((item) => item[field] === value));
        assert.deepEqual(getIds(await listItems({ [field]: value })), expectedIds, field);
      }
    });

    test('following the cursor returns every item once', async () => {
      assert.deepEqual(
        getIds(await listByPagesOfOne(users[role], path)),
        getIds(await listItems()),
      );
    });
  });
}

test('leases are filtered by one of their tenants', async () => {
  const { items } = await users.landlord.get(`/leases?status=active&tenantId=${values.tenantId}`);
  assert.deepEqual(getIds(items), [values.leaseId]);
});

test('payments are filtered by one of their charges', async () => {
  const { leaseId, chargeId } = values;
  const input = { leaseId, chargeIds: [chargeId], amountCents: 1_000, method: 'offline' };
  const payment = await users.landlord.post('/payments', input);
  const { items } = await users.landlord.get(`/payments?chargeId=${chargeId}`);
  assert.deepEqual(getIds(items), [payment.id]);
});

test("a landlord does not see the payment method of a tenant's autopay", async () => {
  const autopay = await users.landlord.get(`/autopays/${values.autopayId}`);
  assert.equal(autopay.paymentMethodRef, null);
});

test('a field that a list cannot filter by is rejected, not ignored', async () => {
  const { status, body } = await users.landlord.send('GET', '/charges?note=Parking');
  assert.equal(status, 400);
  assert.match(body.error.fields.note, /can't be filtered by note. It takes: leaseId, /);
});

test("a work order's posted and unposted cost lines are listed in pages", async () => {
  const path = `/work-orders/${values.completedOrderId}`;
  await users.landlord.post(`${path}/costs`, { description: 'Parts', amountCents: 2_500 });
  const { costs } = await users.landlord.get(path);
  assert.equal(costs.length, 2);
  assert.deepEqual(await listByPagesOfOne(users.landlord, `${path}/costs`), costs);
});

test('a submitted application is returned with its answers', async () => {
  const { consent, ...answers } = APPLICATION_INPUT;
  const application = await submitApplication(server, { publicSlug: values.publicSlug });
  assertFields(application, answers);
});
