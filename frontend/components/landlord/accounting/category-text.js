import {
  BELOW_NET_CATEGORIES,
  CATEGORIES_BY_TYPE,
  SCHEDULE_E_LINES,
} from '@gablebook/rules/categories.js';
import { t } from 'i18next';

/** Returns `{value, label}` for the categories of `type`, or for all categories without it. */
export function getCategoryOptions(type) {
  const categories = Object.hasOwn(CATEGORIES_BY_TYPE, type)
    ? CATEGORIES_BY_TYPE[type]
    : Object.values(CATEGORIES_BY_TYPE).flat();
  return categories.map((value) => ({ value, label: t(`categories:${value}`) }));
}

/** Returns the note on how `category` is reported, or null for ordinary income. */
export function getTaxHint(category) {
  if (BELOW_NET_CATEGORIES.includes(category)) return t('accounting:categoryHint.belowNet');
  const line = SCHEDULE_E_LINES[category];
  return line ? t('accounting:categoryHint.scheduleE', { line }) : null;
}
