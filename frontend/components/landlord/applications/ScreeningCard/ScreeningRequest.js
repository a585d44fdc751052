import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { requestScreening } from '@/store/endpoints/applications';

export default function ScreeningRequest({ application }) {
  const { t } = useTranslation('applications', { keyPrefix: 'screening' });
  const [error, setError] = useState(null);
  const requestAction = useAction(
    async (mutate) => {
      setError(null);
      await mutate(requestScreening, { id: application.id });
    },
    { onError: setError },
  );
  const hasFailed = application.screening?.status === 'failed';
  return (
    <Card>
      {hasFailed ? (
        <Banner tone="danger" text={t('failed')} />
      ) : (
        <Text variant="small">{t(application.consentAt ? 'ready' : 'needsConsent')}</Text>
      )}
      {error && (
        <Banner
          tone={error.code === 'consent_required' ? 'warning' : 'danger'}
          text={error.message}
        />
      )}
      <Button
        variant="secondary"
        icon="shield-checkmark-outline"
        label={t(hasFailed ? 'retry' : 'request')}
        busy={requestAction.isPending}
        onPress={requestAction.run}
      />
    </Card>
  );
}
