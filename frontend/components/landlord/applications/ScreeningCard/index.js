import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import ScreeningRequest from './ScreeningRequest';
import ScreeningResults from './ScreeningResults';

export default function ScreeningCard({ application }) {
  const { t } = useTranslation('applications', { keyPrefix: 'screening' });
  const isSetUp = useUser().services.screening;
  const { screening, decidedAt, consentAt } = application;
  if (screening?.status === 'complete') return <ScreeningResults report={screening} />;
  if (screening?.status === 'pending') return <Banner icon="time-outline" text={t('pending')} />;
  if (decidedAt) return <Banner tone="neutral" text={t('notScreened')} />;
  if (!isSetUp) return <Banner tone="neutral" text={t('notSetUp')} />;
  // The key resets a `consent_required` error once the consent arrives.
  return <ScreeningRequest key={consentAt} application={application} />;
}
