import { placeName } from '@gablebook/rules/place.js';
import { isActiveStatus } from '@gablebook/rules/work-orders/order.js';
import { formatVisit } from '@gablebook/rules/work-orders/visit.js';
import { getWorkOrderPath } from '../notices/links.js';
import { notify } from '../notices/notify.js';
import { listJoinedTenants } from './queries.js';

const STATUS_TEXTS = {
  open: { headline: 'is open again', action: 'reopened it.' },
  in_progress: { headline: 'is in progress', action: 'says that the work has started.' },
  completed: {
    headline: 'is completed',
    action: 'marked it completed. Is it fixed? If not, you can reopen it.',
  },
  cancelled: { headline: 'is cancelled', action: 'cancelled it.' },
};

const getAuthorName = ({ authorName, authorRole }) => authorName || `Your ${authorRole}`;

function describeEntry({ entryPermitted, entryNote }) {
  const permission = entryPermitted ? 'Entry is permitted.' : 'Arrange entry with the tenant.';
  return entryNote ? `${permission} The entry note is in the app.` : permission;
}

const describeVisit = (order) =>
  `${order.vendorName ?? 'Someone'} is coming on ${formatVisit(order)}.`;

function describeStatus(order, event) {
  const { headline, action } = STATUS_TEXTS[order.status];
  return { headline, text: `${getAuthorName(event)} ${action}` };
}

function describeHold({ holdReason, status }) {
  if (holdReason) return { headline: 'is on hold', text: `On hold: ${holdReason}` };
  return (
    isActiveStatus(status) && { headline: 'is no longer on hold', text: 'The work can go on.' }
  );
}

/** Each maps `(order, event)` to `{headline, text}`. Other event kinds send no notice. */
const EVENT_DESCRIBERS = {
  created: (order, event) => ({
    headline: order.priority === 'urgent' ? 'is new and urgent' : 'is new',
    text: `${getAuthorName(event)} reported: ${order.description}`,
  }),
  status: describeStatus,
  hold: describeHold,
  visit: (order) =>
    order.visitOn
      ? { headline: `has a visit on ${formatVisit(order)}`, text: describeVisit(order) }
      : { headline: 'has no visit planned now', text: 'The visit was called off.' },
  entry: (order, event) =>
    event.authorRole === 'tenant' && {
      headline: 'has new entry details',
      text: describeEntry(order),
    },
  comment: (order, event) => ({
    headline: 'has a new comment',
    text: event.body
      ? `${getAuthorName(event)}: ${event.body}`
      : `${getAuthorName(event)} added photos.`,
  }),
  confirmed: (order, event) => ({
    headline: 'is confirmed fixed',
    text: `${getAuthorName(event)} says that it is fixed.`,
  }),
};

const buildNotice = (order, userIds, { headline, text }) => ({
  userIds,
  topic: 'repairs',
  subject: `Repair #${order.number} ${headline}: ${order.title}`,
  text: `${placeName(order)}\n${text}`,
  link: getWorkOrderPath(order.id),
});

/** Sends the other party one notice for the shared `events` of a request. `order` is the updated order. */
export async function notifyOtherParty(ctx, order, events) {
  const descriptions = events
    .filter((event) => !event.isPrivate)
    .map((event) => EVENT_DESCRIBERS[event.kind]?.(order, event))
    .filter(Boolean);
  if (descriptions.length === 0) return;
  const userIds =
    ctx.user.role === 'landlord'
      ? (await listJoinedTenants(ctx, [order])).map(({ userId }) => userId)
      : [order.ownerId];
  const text = descriptions.map((description) => description.text).join('\n');
  await notify(ctx, buildNotice(order, userIds, { headline: descriptions[0].headline, text }));
}

export async function notifyUpcomingVisits(ctx, orders) {
  const tenants = await listJoinedTenants(ctx, orders);
  const notices = orders.map((order) => {
    const userIds = tenants
      .filter(({ leaseId }) => leaseId === order.leaseId)
      .map(({ userId }) => userId);
    return buildNotice(order, userIds, {
      headline: 'has a visit tomorrow',
      text: describeVisit(order),
    });
  });
  await notify(ctx, ...notices);
}
