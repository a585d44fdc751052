import { MIN_PAYMENT_CENTS } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { Button, Stack } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import ChargeSheet from '../ChargeSheet';
import OfflinePaymentSheet from '../OfflinePaymentSheet';

export default function LedgerButtons({ lease, ledger }) {
  const { t } = useTranslation('ledger');
  const sheet = useSheet();
  return (
    <Stack row wrap gap="sm">
      {(ledger.payableCents >= MIN_PAYMENT_CENTS || ledger.nextRent) && (
        <Button
          grow
          compact
          label={t('offlinePayment.title')}
          onPress={() => sheet.open(OfflinePaymentSheet, { lease, ledger })}
        />
      )}
      <Button
        grow
        compact
        variant="secondary"
        label={t('charge.title')}
        onPress={() => sheet.open(ChargeSheet, { lease })}
      />
      {sheet.element}
    </Stack>
  );
}
