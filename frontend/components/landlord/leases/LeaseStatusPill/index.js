import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';

const STATUS_TONES = { draft: 'neutral', sent: 'warning', active: 'good', ended: 'neutral' };

export default function LeaseStatusPill({ status }) {
  const { t } = useTranslation('leases');
  return <Pill tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
