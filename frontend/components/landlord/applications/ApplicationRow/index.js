import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import ApplicationStatusPill from '@/components/common/applications/ApplicationStatusPill';
import { Row, RowGroup, Text } from '@/components/ui';
import { formatTimestamp } from '@/services/formatting';

const PROGRESS_TONES = { complete: 'good', failed: 'danger' };

/** Returns how far an undecided application's screening is, as a key of the `progress` texts. */
function getScreeningProgress({ status, consentAt, screening }) {
  if (status === 'screening') return screening.status;
  return status === 'submitted' && !consentAt ? 'noConsent' : null;
}

export default function ApplicationRow({ application }) {
  const { t } = useTranslation('applications');
  const progress = getScreeningProgress(application);
  const origin = application.listingId
    ? formatTimestamp(application.createdAt)
    : t('currentTenant');
  return (
    <RowGroup>
      <Row
        title={application.fullName}
        detail={`${formatClampedPlace(application)}\n${origin}`}
        lines={3}
        href={`/applications/${application.id}`}
      >
        <ApplicationStatusPill status={application.status} />
        {progress && (
          <Text variant="tiny" tone={PROGRESS_TONES[progress]}>
            {t(`progress.${progress}`)}
          </Text>
        )}
      </Row>
    </RowGroup>
  );
}
