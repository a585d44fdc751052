import { UNIT_STATUS_NAMES } from '@gablebook/rules/reports/rent-roll.js';
import { t } from 'i18next';
import { Pill } from '@/components/ui';

export default function OccupancyPill({ row: { status, endsSoon } }) {
  if (endsSoon) return <Pill tone="warning" label={t('reports:rentRoll.endsSoon')} />;
  return (
    <Pill tone={status === 'occupied' ? 'good' : 'neutral'} label={UNIT_STATUS_NAMES[status]} />
  );
}
