import { getDefaultTargetDate, isActiveStatus } from '@gablebook/rules/work-orders/order.js';
import { getVisitReminderDate } from '@gablebook/rules/work-orders/visit.js';
import { refused } from '../../http/refusals.js';
import { notifyOtherParty } from './notices.js';
import { transferReopenedOrder } from './renewal.js';
import { checkLeaseChange, makeCommentsPrivate, updatePhotoAudience } from './sharing.js';
import { recordEvent } from './timeline.js';
import { checkExpectedValues, checkLandlordChanges, checkTenantChanges } from './update-checks.js';

/** A change to any of a kind's fields records one timeline event with all of them. */
const FIELDS_BY_EVENT_KIND = {
  title: ['title'],
  description: ['description'],
  category: ['category'],
  entry: ['entryPermitted', 'entryNote'],
  lease: ['leaseId'],
  priority: ['priority'],
  target: ['targetOn'],
  vendor: ['vendorName', 'vendorPhone'],
  status: ['status'],
  visit: ['visitOn', 'visitStartTime', 'visitEndTime'],
  hold: ['holdReason'],
};

/** Writes only the fields of `input` that differ from the locked `order`. */
export async function updateOrder(ctx, order, { expected = {}, ...input }) {
  const changes = Object.fromEntries(
    Object.entries(input).filter(([field, value]) => value !== undefined && value !== order[field]),
  );
  // Sending the automatic target date back still makes it the landlord's own.
  if (input.targetOn && !order.hasCustomTarget) changes.targetOn = input.targetOn;
  const columns = { ...changes, ...deriveColumns(order, changes) };
  const updatedOrder = { ...order, ...columns };

  if (ctx.user.role === 'landlord') checkLandlordChanges(updatedOrder, changes);
  else checkTenantChanges(order, input);
  checkExpectedValues(order, changes, expected);
  if ('leaseId' in changes) await checkLeaseChange(ctx, order, changes.leaseId);

  await ctx.db.update('workOrders', order.id, columns);
  if ('leaseId' in changes) {
    if (order.leaseId) await makeCommentsPrivate(ctx, order);
    await updatePhotoAudience(ctx, updatedOrder);
  }
  const events = await recordChanges(ctx, updatedOrder, changes);
  const isReopened = order.closedOn && !updatedOrder.closedOn;
  if (isReopened) updatedOrder.leaseId = await transferReopenedOrder(ctx, updatedOrder);
  await notifyOtherParty(ctx, updatedOrder, events);
}

/** Returns the columns whose values follow from `changes`. */
function deriveColumns(order, changes) {
  const columns = {};
  if (changes.status) {
    const isActive = isActiveStatus(changes.status);
    columns.closedOn = isActive ? null : order.today;
    columns.confirmedAt = null;
    if (!isActive) columns.holdReason = null;
  }
  if ('targetOn' in changes) columns.hasCustomTarget = changes.targetOn !== null;
  if (!(columns.hasCustomTarget ?? order.hasCustomTarget))
    columns.targetOn = getDefaultTargetDate({ ...order, ...changes });
  if (changes.vendorName === null) columns.vendorPhone = null;
  if ('visitOn' in changes)
    columns.visitReminderOn = getVisitReminderDate(changes.visitOn, order.today);
  if (changes.visitOn === null)
    Object.assign(columns, { visitStartTime: null, visitEndTime: null });
  return columns;
}

async function recordChanges(ctx, updatedOrder, changes) {
  const events = [];
  for (const [kind, fields] of Object.entries(FIELDS_BY_EVENT_KIND)) {
    if (!fields.some((field) => field in changes)) continue;
    // The entry note may hold a door code, so the shared timeline keeps no copy of it.
    const { entryNote, ...details } = Object.fromEntries(
      fields.map((field) => [field, updatedOrder[field]]),
    );
    events.push(await recordEvent(ctx, updatedOrder, { kind, details }));
  }
  return events;
}

/** Records a tenant's "yes" to "Is it fixed?". A repeat is a no-op. */
export async function confirmFixed(ctx, order) {
  if (order.status !== 'completed')
    throw refused('not_completed', 'This repair is not marked completed.');
  if (order.confirmedAt) return;
  await ctx.db.update('workOrders', order.id, { confirmedAt: ctx.now });
  await notifyOtherParty(ctx, order, [await recordEvent(ctx, order, { kind: 'confirmed' })]);
}
