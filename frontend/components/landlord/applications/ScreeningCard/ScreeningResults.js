import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Button, Card, KeyValue, Stack, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { formatTimestamp, joinParts } from '@/services/formatting';

export default function ScreeningResults({ report }) {
  const { t } = useTranslation('applications', { keyPrefix: 'screening' });
  const openAction = useAction(() => Linking.openURL(report.reportUrl));
  const formatResult = (value) => String(value ?? t('notReported'));
  return (
    <Card>
      <Stack gap="none">
        <Text variant="small">{t('creditScore')}</Text>
        <Text variant="figure">{formatResult(report.creditScore)}</Text>
      </Stack>
      <KeyValue label={t('evictions')} value={formatResult(report.evictionsCount)} />
      <KeyValue label={t('criminalRecords')} value={formatResult(report.criminalRecordsCount)} />
      <Text variant="caption">
        {joinParts(report.agency.name, formatTimestamp(report.completedAt))}
      </Text>
      {Boolean(report.reportUrl) && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('openReport')}
          onPress={openAction.run}
        />
      )}
    </Card>
  );
}
