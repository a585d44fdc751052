import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';

const STATUS_TONES = {
  submitted: 'info',
  screening: 'warning',
  approved: 'good',
  declined: 'neutral',
};

export default function ApplicationStatusPill({ status }) {
  const { t } = useTranslation('applications');
  return <Pill tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
