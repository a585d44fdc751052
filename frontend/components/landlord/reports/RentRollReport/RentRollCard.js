import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { Pill, Stack } from '@/components/ui';
import { joinParts } from '@/services/formatting';
import RowCard from '../RowCard';
import { formatLeaseEnd } from './columns';
import OccupancyPill from './OccupancyPill';

export default function RentRollCard({ row, ...cardProps }) {
  const { t } = useTranslation('reports', { keyPrefix: 'rentRoll' });
  const leaseProps = row.leaseId
    ? { cents: row.rentCents, detail: joinParts(row.tenantNames, formatLeaseEnd(row)) }
    : { detail: t('marketRent', { amount: formatMoney(row.marketRentCents) }) };
  return (
    <RowCard {...leaseProps} {...cardProps}>
      <Stack row wrap gap="sm">
        <OccupancyPill row={row} />
        {row.balanceCents > 0 && (
          <Pill tone="danger" label={t('owes', { amount: formatMoney(row.balanceCents) })} />
        )}
        {row.otherBalanceCents > 0 && (
          <Pill
            tone="danger"
            label={t('otherLeasesOwe', { amount: formatMoney(row.otherBalanceCents) })}
          />
        )}
      </Stack>
    </RowCard>
  );
}
