import { monthName } from '@gablebook/rules/date-text.js';
import { t } from 'i18next';

/** Returns `March rent`, the note of a manual charge, or the name of the charge's kind. */
export function getChargeTitle({ kind, periodStart, note }) {
  if (periodStart) return t('ledger:monthRent', { month: monthName(periodStart) });
  return note ?? t(`ledger:kinds.${kind}`);
}
