import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';

const STATUS_TONES = { vacant: 'neutral', listed: 'info', occupied: 'good' };

export default function UnitStatusPill({ status }) {
  const { t } = useTranslation('units');
  return <Pill tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
