import { useTranslation } from 'react-i18next';
import ApplicationStatusPill from '@/components/common/applications/ApplicationStatusPill';
import { Card, KeyValue, Pill, Stack, Text } from '@/components/ui';
import { formatTimestamp } from '@/services/formatting';

export default function ApplicantCard({ application }) {
  const { t } = useTranslation('applications');
  const { status, listingId, consentAt, decidedAt } = application;
  return (
    <Card variant="hero">
      <Stack gap="none">
        <Text variant="title" role="heading" aria-level={2}>
          {application.fullName}
        </Text>
        <Text variant="small" selectable>
          {application.applicantEmail}
        </Text>
      </Stack>
      <Stack row wrap gap="sm">
        <ApplicationStatusPill status={status} />
        {!listingId && <Pill label={t('currentTenant')} />}
      </Stack>
      <KeyValue
        label={t(listingId ? 'answers.received' : 'answers.requested')}
        value={formatTimestamp(application.createdAt)}
      />
      <KeyValue
        label={t('answers.consent')}
        value={consentAt ? formatTimestamp(consentAt) : t('answers.notGiven')}
        tone={consentAt ? undefined : 'warning'}
      />
      {Boolean(decidedAt) && (
        <KeyValue label={t(`status.${status}`)} value={formatTimestamp(decidedAt)} />
      )}
    </Card>
  );
}
