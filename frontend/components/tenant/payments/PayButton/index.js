import { daysBetween } from '@gablebook/rules/calendar.js';
import { EARLY_RENT_DAYS } from '@gablebook/rules/ledger/charge.js';
import { MIN_PAYMENT_CENTS } from '@gablebook/rules/money.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useUser } from '@/hooks/useUser';
import { createNextRent } from '@/store/endpoints/ledger';

/** Opens the payment form for the open balance, or for the next rent shortly before it is due. */
export default function PayButton({ leaseId, totals: { payableCents, nextRent, today } }) {
  const { t } = useTranslation('payments');
  const { services } = useUser();
  const href = `/pay/${leaseId}`;
  const payEarly = useAction(async (mutate) => {
    await mutate(createNextRent, { id: leaseId });
    router.push(href);
  });
  const hasBalance = payableCents >= MIN_PAYMENT_CENTS;
  const canPayEarly =
    services.payments && nextRent && daysBetween(today, nextRent.dueOn) <= EARLY_RENT_DAYS;
  return (
    <>
      {hasBalance && <Button label={t('payRent')} href={href} />}
      {canPayEarly && (
        <Button
          variant={hasBalance ? 'secondary' : 'primary'}
          label={t('ledger:payEarly')}
          busy={payEarly.isPending}
          onPress={payEarly.run}
        />
      )}
    </>
  );
}
