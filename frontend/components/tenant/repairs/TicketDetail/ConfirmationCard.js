import { useTranslation } from 'react-i18next';
import { Button, Card, Stack, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { confirmRepair } from '@/store/endpoints/work-orders';
import ReopenButton from './ReopenButton';

export default function ConfirmationCard({ ticket }) {
  const { t } = useTranslation('repairs');
  const confirm = useAction((mutate) => mutate(confirmRepair, { id: ticket.id }));
  return (
    <Card variant="hero">
      <Stack gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          {t('confirm.question')}
        </Text>
        <Text variant="small">{t('confirm.text')}</Text>
      </Stack>
      <Stack row wrap>
        <ReopenButton ticket={ticket} label={t('confirm.no')} />
        <Button grow label={t('confirm.yes')} busy={confirm.isPending} onPress={confirm.run} />
      </Stack>
    </Card>
  );
}
