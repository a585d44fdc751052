import { formatMonth, monthName } from '@gablebook/rules/date-text.js';
import { t } from 'i18next';

/**
 * Returns `March rent`, the note of a manual charge, or the name of the charge's kind. With
 * `today`, rent of another year includes its year.
 */
export function getChargeTitle({ kind, periodStart, note }, today) {
  if (!periodStart) return note ?? t(`ledger:kinds.${kind}`);
  const isOtherYear = today && periodStart.slice(0, 4) !== today.slice(0, 4);
  return t('ledger:monthRent', { month: (isOtherYear ? formatMonth : monthName)(periodStart) });
}
