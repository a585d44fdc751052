import { plusDays } from '@gablebook/rules/calendar.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { pdfWith } from '../acting/files.js';
import { renderRepairPicture } from './repair-pictures.js';
import { PAST_REPAIRS, VENDORS_BY_CATEGORY } from './repairs.js';

export function planWorkOrders(story) {
  for (const repair of PAST_REPAIRS) planPastRepair(story, repair);
  planCancelledTicket(story);
  planHeldOrder(story);
  planUnpostedRepair(story);
  planScheduledVisit(story);
  planNewTickets(story);
}

/** Returns `{tenant, path}`: the reporting tenant's API client and the new order's URL. */
async function reportProblem(story, firstName, { pictures = [], ...ticket }) {
  const { tenant, unit } = story.tenancies.find(({ tenants }) =>
    tenants[0].name.startsWith(firstName),
  );
  const photoIds = [];
  for (const picture of pictures)
    photoIds.push((await tenant.upload(await renderRepairPicture(picture))).id);
  const { id } = await tenant.post('/work-orders', {
    unitId: unit.id,
    entryPermitted: true,
    photoIds,
    ...ticket,
  });
  return { tenant, path: `/work-orders/${id}` };
}

const startWork = ({ landlord }, path, category, changes) =>
  landlord.patch(path, { status: 'in_progress', ...VENDORS_BY_CATEGORY[category], ...changes });

async function uploadInvoice({ landlord }, category, amountCents) {
  const lines = [
    VENDORS_BY_CATEGORY[category].vendorName,
    `Paid in full: ${formatMoney(amountCents)}`,
  ];
  return (await landlord.upload(pdfWith(lines))).id;
}

function planPastRepair(story, { month, endDay, tenant, dollars, costCategory, ...ticket }) {
  const amountCents = Math.round(dollars * 100);
  let path;
  story.on(story.date(month, 1), async () => {
    ({ path } = await reportProblem(story, tenant, ticket));
    await startWork(story, path, ticket.category);
  });
  story.on(story.date(month, endDay), async () => {
    const receiptId = await uploadInvoice(story, ticket.category, amountCents);
    await story.landlord.post(`${path}/completion`, {
      amountCents,
      receiptId,
      category: costCategory,
    });
  });
}

function planCancelledTicket(story) {
  story.on(story.daysAgo(9), async () => {
    const { tenant, path } = await reportProblem(story, 'Imani', {
      category: 'electrical',
      description: 'No power in the bedroom.',
    });
    await tenant.post(`${path}/comments`, { body: 'Found it. It was only the breaker.' });
    await tenant.patch(path, { status: 'cancelled' });
  });
}

function planHeldOrder(story) {
  story.on(story.daysAgo(9), async () => {
    const { id } = await story.landlord.post('/work-orders', {
      propertyId: story.properties[0].id,
      category: 'electrical',
      priority: 'low',
      description: 'Porch light flickers. The fixture is corroded and needs replacing.',
      entryPermitted: true,
    });
    await story.landlord.patch(`/work-orders/${id}`, { holdReason: 'Waiting on a part' });
  });
}

function planUnpostedRepair(story) {
  let path;
  story.on(story.daysAgo(4), async () => {
    ({ path } = await reportProblem(story, 'Ruth', {
      category: 'other',
      description: 'The front door lock sticks. It takes several tries to get the key out.',
    }));
    await startWork(story, path, 'other');
  });
  story.on(story.daysAgo(2), async () => {
    const { landlord } = story;
    const receiptId = await uploadInvoice(story, 'other', 12_000);
    await landlord.post(`${path}/costs`, { description: 'Labor', amountCents: 12_000, receiptId });
    await landlord.post(`${path}/completion`, {});
    await landlord.post(`${path}/costs`, {
      description: 'Deadbolt',
      amountCents: 6450,
      category: 'supplies',
    });
  });
}

function planScheduledVisit(story) {
  story.on(story.daysAgo(3), async () => {
    const { landlord } = story;
    const { tenant, path } = await reportProblem(story, 'Sam', {
      category: 'appliance',
      description: 'Dishwasher will not drain. An inch of water is left after every cycle.',
      entryNote: 'Cat at home, please keep the door shut',
      pictures: ['dishwasher', 'modelLabel'],
    });
    await startWork(story, path, 'appliance', {
      visitOn: plusDays(story.today, 2),
      visitStartTime: '09:00',
      visitEndTime: '11:00',
    });
    await landlord.post(`${path}/comments`, {
      body: 'Pump is out of warranty. Replace the machine if the quote is over $300.',
      private: true,
    });
    await tenant.post(`${path}/comments`, { body: 'That time works for me, thank you.' });
  });
}

function planNewTickets(story) {
  story.on(story.daysAgo(2), () =>
    reportProblem(story, 'Maja', {
      category: 'plumbing',
      priority: 'urgent',
      description: 'Leak under the kitchen sink. I closed the valve and put a bucket under it.',
      pictures: ['leakingTrap'],
    }),
  );
  story.on(story.daysAgo(1), () =>
    reportProblem(story, 'Marcus', {
      category: 'hvac',
      description: 'Furnace short-cycles at night. It starts and stops every few minutes.',
      entryPermitted: false,
      entryNote: 'We are home after 4 PM',
    }),
  );
}
