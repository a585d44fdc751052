import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';

export default function ListingStatusPill({ status }) {
  const { t } = useTranslation('listings');
  return <Pill tone={status === 'published' ? 'good' : 'neutral'} label={t(`status.${status}`)} />;
}
