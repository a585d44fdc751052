import { daysBetween, plusDays } from '../calendar.js';

export const WORK_ORDER_CATEGORIES = ['plumbing', 'electrical', 'appliance', 'hvac', 'other'];
export const WORK_ORDER_PRIORITIES = ['low', 'normal', 'urgent'];
export const WORK_ORDER_STATUSES = ['open', 'in_progress', 'completed', 'cancelled'];
export const NEXT_STATUS = { open: 'in_progress', in_progress: 'completed' };

export const TARGET_DAYS = { urgent: 1, normal: 7, low: 14 };
export const REOPEN_DAYS = 14;
export const MAX_WORK_ORDER_PHOTOS = 10;
export const DEFAULT_COST_CATEGORY = 'repairs';
/** Closed orders accumulate without bound, so their counts stop one above this value. */
export const MAX_CLOSED_COUNT = 99;

const MAX_DERIVED_TITLE_LENGTH = 70;
// The minimum length skips an opener such as "Hi." or "Help!".
const FIRST_SENTENCE_PATTERN = /^.{15,}?(?=[.!?]+ [A-Z]|\n)/s;

export const isActiveStatus = (status) => status === 'open' || status === 'in_progress';

export const getDefaultTargetDate = ({ createdOn, priority }) =>
  plusDays(createdOn, TARGET_DAYS[priority]);

export const getDaysOverdue = ({ status, targetOn }, today) =>
  isActiveStatus(status) && targetOn < today ? daysBetween(targetOn, today) : 0;

export const canTenantCancel = ({ status, creatorRole }) =>
  status === 'open' && creatorRole === 'tenant';

export const canTenantReopen = ({ status, closedOn }, today) =>
  status === 'completed' && today <= plusDays(closedOn, REOPEN_DAYS);

export const awaitsConfirmation = (order, today) =>
  !order.confirmedAt && canTenantReopen(order, today);

/** Returns the first sentence or line of `description`, truncated at a word boundary. */
export function deriveTitle(description) {
  const firstSentence = FIRST_SENTENCE_PATTERN.exec(description)?.[0] ?? description;
  const title = firstSentence.replace(/\s+/g, ' ').replace(/(\w)[.,: ]+$/, '$1');
  const characters = [...title];
  if (characters.length <= MAX_DERIVED_TITLE_LENGTH) return title;
  const truncatedTitle = characters.slice(0, MAX_DERIVED_TITLE_LENGTH).join('');
  return `${truncatedTitle.replace(/,? \S*$/, '')}…`;
}
