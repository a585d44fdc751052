import { formatDate } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { ENDS_SOON_DAYS } from '@gablebook/rules/reports/rent-roll.js';
import { getFixedT } from 'i18next';
import { formatLeaseEnd } from './columns';

const t = getFixedT(null, 'reports', 'rentRoll');

/** Never rounds to 100% while a unit is vacant. */
function formatOccupancy({ occupied, units }) {
  const percent = units === 0 ? 0 : Math.round((100 * occupied) / units);
  return `${occupied < units ? Math.min(percent, 99) : percent}%`;
}

/**
 * Returns the headline figures for the screen and the PDF, as `{label, figure, note, icon, tone}`.
 * `includesRow(row)` and `formatValue(row)` list the rows behind a figure.
 */
export function getRentRollFigures({ rows, totals }) {
  const describeAmount = (getCents) => ({
    figure: formatMoney(getCents(totals)),
    includesRow: (row) => getCents(row) > 0,
    formatValue: (row) => formatMoney(getCents(row)),
  });
  function describeLeaseAmounts(currentKey, otherKey) {
    const amount = describeAmount((row) => row[currentKey] + row[otherKey]);
    const note =
      totals[otherKey] > 0
        ? t('onOtherLeases', { amount: formatMoney(totals[otherKey]) })
        : t('unitCount', { count: rows.filter(amount.includesRow).length });
    return { ...amount, note };
  }
  return [
    {
      label: t('occupied'),
      icon: 'home-outline',
      figure: formatOccupancy(totals),
      note: t('occupiedNote', { occupied: totals.occupied, count: totals.units }),
      includesRow: (row) => row.status === 'occupied',
      formatValue: formatLeaseEnd,
    },
    {
      label: t('monthlyRent'),
      icon: 'cash-outline',
      note: t('leaseCount', { count: totals.occupied }),
      ...describeAmount((row) => row.rentCents),
    },
    {
      label: t('deposits'),
      icon: 'shield-checkmark-outline',
      tone: 'info',
      ...describeLeaseAmounts('depositHeldCents', 'otherDepositHeldCents'),
    },
    {
      label: t('balance'),
      icon: 'alert-circle-outline',
      tone: 'danger',
      ...describeLeaseAmounts('balanceCents', 'otherBalanceCents'),
    },
    {
      label: t('collected'),
      note: t('collectedNote', { amount: formatMoney(totals.chargedCents) }),
      ...describeAmount((row) => row.collectedCents),
    },
    {
      label: t('vacancyLoss'),
      figure: formatMoney(totals.vacancyLossCents),
      note: t('vacancyNote', { count: totals.units - totals.occupied }),
      includesRow: (row) => row.status === 'vacant',
      formatValue: (row) => formatMoney(row.marketRentCents),
    },
    {
      label: t('endingSoon'),
      figure: String(totals.endingSoon),
      note: t('endingSoonNote', { days: ENDS_SOON_DAYS }),
      includesRow: (row) => row.endsSoon,
      formatValue: (row) => formatDate(row.endOn),
    },
  ];
}
