// Arranges an income-expense response as a statement, for the screen and the PDF.
import { earlierOf, laterOf, monthEnd, monthStart } from '@gablebook/rules/calendar.js';
import { shortMonthName } from '@gablebook/rules/date-text.js';
import { NO_PROPERTY } from '@gablebook/rules/inputs/books.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { t } from 'i18next';

/** Returns the report's months or properties, each as `{title, filters}`. */
export function listGroups({ months, properties, from, to }) {
  if (properties)
    return properties.map(({ propertyId, propertyName }) => ({
      title: propertyName,
      filters: { propertyId: propertyId ?? NO_PROPERTY },
    }));
  return months.map(({ month }) => ({
    title: `${shortMonthName(month)} ${month.slice(0, 4)}`,
    filters: { from: laterOf(from, monthStart(month)), to: earlierOf(to, monthEnd(month)) },
  }));
}

/**
 * Returns the sections `{income, expenses, net, belowNet}`, each `{title?, lines, total?}`. A line
 * or total has `amountCents`, `previousCents`, one of `amountsCents` per group, and the `filters`
 * that select its entries.
 */
export function buildSections(report) {
  const createTotal = (titleKey, field, type) => ({
    title: t(`reports:income.${titleKey}`),
    amountCents: report.totals[field],
    previousCents: report.previous[field],
    amountsCents: (report.months ?? report.properties).map((group) => group[field]),
    filters: { type, inNetIncome: true },
    tone: type === 'expense' ? 'warning' : 'good',
  });
  const listLines = (isIncluded) =>
    report.categories.filter(isIncluded).map((line) => ({
      ...line,
      title: t(`categories:${line.category}`),
      filters: { type: line.type, category: line.category },
    }));
  return {
    income: {
      title: t('reports:income.income'),
      lines: listLines(({ type, inNetIncome }) => inNetIncome && type === 'income'),
      total: createTotal('totalIncome', 'incomeCents', 'income'),
    },
    expenses: {
      title: t('reports:income.expenses'),
      lines: listLines(({ type, inNetIncome }) => inNetIncome && type === 'expense'),
      total: createTotal('totalExpenses', 'expenseCents', 'expense'),
    },
    net: { lines: [], total: createTotal('net', 'netCents') },
    belowNet: {
      title: t('reports:income.belowNet'),
      lines: listLines(({ inNetIncome }) => !inNetIncome),
    },
  };
}

/** Returns the Accounting URL of the entries in `line`, within `group` if one is given. */
export function buildEntriesHref({ from, to, propertyId }, line, group) {
  const filters = Object.entries({ from, to, propertyId, ...line.filters, ...group?.filters });
  return `/accounting?${filters
    .filter(([, value]) => value)
    .map((filter) => filter.join('='))
    .join('&')}`;
}

/** Returns `line`'s title, followed by its line number in the Schedule E view. */
export const formatLineTitle = (report, { title, scheduleELine }) =>
  report.by === 'property' && scheduleELine
    ? t('reports:income.titleWithLine', { title, line: scheduleELine })
    : title;

/** Returns text such as `Up $120.00`. */
export function formatChange({ amountCents, previousCents }) {
  if (amountCents === previousCents) return t('reports:income.unchanged');
  const amount = formatMoney(Math.abs(amountCents - previousCents));
  return t(amountCents > previousCents ? 'reports:income.up' : 'reports:income.down', { amount });
}

/** Returns the rounded change in percent, or null if the previous amount is not positive. */
export const getChangePercent = ({ amountCents, previousCents }) =>
  previousCents > 0 ? Math.round((100 * (amountCents - previousCents)) / previousCents) : null;

/** Returns the amount in `sections` whose text is longest. `getAmounts(line)` lists the candidates. */
export function findLongestAmount(sections, getAmounts) {
  const amounts = Object.values(sections)
    .flatMap(({ lines, total }) => (total ? [...lines, total] : lines))
    .flatMap(getAmounts);
  // A minus sign is as wide as one more digit.
  const getMagnitude = (cents) => (cents < 0 ? -10 * cents : cents);
  return amounts.reduce((a, b) => (getMagnitude(b) > getMagnitude(a) ? b : a), 0);
}
