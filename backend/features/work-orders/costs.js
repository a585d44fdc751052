import { randomUUID } from 'node:crypto';
import { sumCents } from '@gablebook/rules/money.js';
import { DEFAULT_COST_CATEGORY } from '@gablebook/rules/work-orders/order.js';
import { sql } from '../../db/sql.js';
import { refused } from '../../http/refusals.js';
import { changeEntry, deleteEntry, insertExpenses } from '../books/entries.js';
import { addCharge } from '../ledger/charges.js';
import { attachFiles, detachFiles } from '../media/attachments.js';
import { getCost, listCosts } from './queries.js';
import { recordEvent } from './timeline.js';
import { updateOrder } from './update.js';

const toExpenseFields = ({ description, amountCents, paidOn, category, receiptId }) => ({
  note: description,
  amountCents,
  date: paidOn,
  category,
  receiptId,
});

const attachReceipt = (ctx, { id, ownerId, receiptId }) =>
  attachFiles(ctx, {
    holderId: id,
    fileIds: [receiptId],
    audienceIds: [ownerId],
    field: 'receiptId',
  });

const recordCostEvent = (ctx, order, kind, { description, amountCents }) =>
  recordEvent(ctx, order, { kind, details: { description, amountCents } });

/** Records a change made in Accounting on the timeline of the entry's work order, if it has one. */
export async function recordExpenseEvent(ctx, kind, { workOrderId, note, amountCents }) {
  if (workOrderId)
    await recordCostEvent(ctx, { id: workOrderId }, kind, { description: note, amountCents });
}

export async function addCost(ctx, order, input) {
  const cost = {
    ...input,
    id: randomUUID(),
    ownerId: order.ownerId,
    workOrderId: order.id,
    paidOn: input.paidOn ?? order.today,
    category: input.category ?? DEFAULT_COST_CATEGORY,
  };
  await attachReceipt(ctx, cost);
  await ctx.db.insert('unpostedCosts', cost);
  await recordCostEvent(ctx, order, 'cost_added', cost);
  return getCost(ctx, order, cost.id);
}

export async function updateCost(ctx, order, costId, changes) {
  const cost = { ...(await getCost(ctx, order, costId)), ...changes };
  if (Object.keys(changes).length === 0) return cost;
  if (cost.isPosted) {
    await changeEntry(ctx, cost.id, toExpenseFields(cost));
  } else {
    await attachReceipt(ctx, cost);
    await ctx.db.update('unpostedCosts', cost.id, changes);
  }
  await recordCostEvent(ctx, order, 'cost_changed', cost);
  return getCost(ctx, order, cost.id);
}

export async function deleteCost(ctx, order, costId) {
  const cost = await getCost(ctx, order, costId);
  if (cost.isPosted) {
    await deleteEntry(ctx, cost.id);
  } else {
    await ctx.db.run(sql`delete from unposted_costs where id = ${cost.id}`);
    await detachFiles(ctx, cost.id);
  }
  await recordCostEvent(ctx, order, 'cost_removed', cost);
}

/** Moves the unposted lines into the books. Each keeps its id, so its receipt stays attached. */
export async function postCosts(ctx, order) {
  const costs = (await listCosts(ctx, order.id)).filter(({ isPosted }) => !isPosted);
  if (costs.length === 0) return;
  const expenses = costs.map((cost) => ({
    ...toExpenseFields(cost),
    id: cost.id,
    propertyId: order.propertyId,
    workOrderId: order.id,
  }));
  await insertExpenses(ctx, expenses);
  await ctx.db.run(sql`delete from unposted_costs where work_order_id = ${order.id}`);
  await recordEvent(ctx, order, {
    kind: 'costs_posted',
    details: { amountCents: sumCents(costs) },
  });
}

/** Completes the order, adds its final cost if there is one, and optionally posts all its costs. */
export async function completeWithCost(ctx, order, { addToExpenses, ...cost }) {
  // A second device with a stale screen would otherwise record the same cost again.
  if (order.status === 'completed') {
    throw refused(
      'already_completed',
      'This work order is already completed. Check its costs before you add one.',
    );
  }
  await updateOrder(ctx, order, { status: 'completed' });
  if (cost.amountCents) await addCost(ctx, order, { ...cost, description: order.title });
  if (addToExpenses) await postCosts(ctx, order);
}

export async function billTenant(ctx, order, { amountCents, dueOn }) {
  if (!order.leaseId) {
    throw refused(
      'no_lease',
      'This work order belongs to no lease, so there is no tenant to bill.',
    );
  }
  const charge = await addCharge(ctx, {
    leaseId: order.leaseId,
    workOrderId: order.id,
    kind: 'other',
    amountCents,
    dueOn,
    note: `Repair #${order.number}: ${order.title}`,
  });
  await recordEvent(ctx, order, { kind: 'billed', details: { amountCents } });
  return charge;
}
