import { useTranslation } from 'react-i18next';
import { Button, Stack } from '@/components/ui';
import { useToast } from '@/contexts/toasts';
import { useAction } from '@/hooks/useAction';
import { useIsWide } from '@/hooks/useIsWide';
import { sendLease } from '@/store/endpoints/leases';
import PaperLeaseSheet from '../PaperLeaseSheet';
import styles from './styles';

/** The footer of a draft lease, with the two ways to get it signed. */
export default function DraftActions({ lease, openSheet }) {
  const { t } = useTranslation('leases');
  const isWide = useIsWide();
  const showToast = useToast();
  const sendForSigning = useAction(async (mutate) => {
    await mutate(sendLease, { id: lease.id });
    showToast(t('sentToast', { count: lease.tenants.length }));
  });
  return (
    <Stack row wrap style={styles.buttons}>
      <Button
        grow={!isWide}
        variant="secondary"
        label={t('tenancy:paper.button')}
        onPress={() => openSheet(PaperLeaseSheet, { lease })}
      />
      <Button
        grow={!isWide}
        label={t('send')}
        busy={sendForSigning.isPending}
        onPress={sendForSigning.run}
      />
    </Stack>
  );
}
