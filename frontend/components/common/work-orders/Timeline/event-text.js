import { formatDate } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { formatVisit } from '@gablebook/rules/work-orders/visit.js';
import { t } from 'i18next';
import { joinParts } from '@/services/formatting';
import { STATUS_TONES } from '../appearance';

const translateEvent = (key, values) => t(`workOrders:event.${key}`, values);

const describeMoneyEvent = ({ description, amountCents }, { kind }) =>
  translateEvent(kind, { cost: joinParts(description, formatMoney(amountCents)) });

/** Each maps `(details, event)` to the event's text. */
const DESCRIBERS = {
  created: ({ photoCount }) => translateEvent('created', { count: photoCount }),
  comment: (details, { body, photoUrls }) =>
    body || translateEvent('photos', { count: photoUrls.length }),
  status: ({ status }) => translateEvent(`status.${status}`),
  priority: ({ priority }) =>
    translateEvent('priority', { priority: t(`workOrders:priority.${priority}`) }),
  category: ({ category }) =>
    translateEvent('category', { category: t(`workOrders:category.${category}`) }),
  title: ({ title }) => translateEvent('title', { title }),
  target: ({ targetOn }) => translateEvent('target', { date: formatDate(targetOn) }),
  vendor: ({ vendorName, vendorPhone }) =>
    translateEvent(vendorName ? 'vendor' : 'vendorRemoved', {
      vendor: joinParts(vendorName, vendorPhone),
    }),
  visit: (visit) =>
    visit.visitOn
      ? translateEvent('visit', { visit: formatVisit(visit) })
      : translateEvent('visitRemoved'),
  hold: ({ holdReason }) => translateEvent(holdReason ? 'hold' : 'holdRemoved', { holdReason }),
  entry: ({ entryPermitted }) =>
    translateEvent(entryPermitted ? 'entryPermitted' : 'entryNotPermitted'),
  lease: ({ leaseId }) => translateEvent(leaseId ? 'lease' : 'leaseRemoved'),
  cost_added: describeMoneyEvent,
  cost_changed: describeMoneyEvent,
  cost_removed: describeMoneyEvent,
  costs_posted: describeMoneyEvent,
  billed: describeMoneyEvent,
};

const TONES_BY_KIND = {
  created: 'info',
  comment: 'info',
  hold: 'warning',
  confirmed: 'good',
  costs_posted: 'good',
};

export const describeEvent = (event) =>
  DESCRIBERS[event.kind]?.(event.details, event) ?? translateEvent(event.kind);

export const getEventTone = ({ kind, details }) =>
  STATUS_TONES[details.status] ?? TONES_BY_KIND[kind] ?? 'neutral';
