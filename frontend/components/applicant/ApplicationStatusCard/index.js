import { formatUnitAddress } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import ApplicationStatusPill from '@/components/common/applications/ApplicationStatusPill';
import { Card, KeyValue, Stack, Text } from '@/components/ui';

export default function ApplicationStatusCard({ application }) {
  const { t } = useTranslation('applications');
  const { listingId, status, consentAt, landlordName } = application;
  const isAwaitingDetails = !listingId && !consentAt;
  return (
    <Card variant="hero">
      <Stack row wrap spread>
        <Text variant="title" role="heading" aria-level={1}>
          {t(listingId ? 'own.title' : 'own.tenantTitle')}
        </Text>
        {!isAwaitingDetails && <ApplicationStatusPill status={status} />}
      </Stack>
      <Text tone="secondary">
        {t(`own.statusText.${isAwaitingDetails ? 'awaitingDetails' : status}`)}
      </Text>
      <KeyValue label={t('fields.fullName')} value={application.fullName} />
      <KeyValue label={t('own.home')} value={formatUnitAddress(application)} />
      {Boolean(landlordName) && <KeyValue label={t('roles.landlord')} value={landlordName} />}
    </Card>
  );
}
