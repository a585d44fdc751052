import { formatDate } from '@gablebook/rules/date-text.js';
import { autopayInput } from '@gablebook/rules/inputs/rent-options.js';
import { MIN_PAYMENT_CENTS, formatMoney } from '@gablebook/rules/money.js';
import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import { FormSheet, Sheet } from '@/components/modals';
import { Banner, QueryBoundary, Text } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';
import { setAutopay } from '@/store/endpoints/payments';
import { findSelectedMethod } from '../payment-methods';
import PaymentMethodField from '../PaymentMethodField';

/** Turns autopay on, or changes its payment method. */
export default function AutopaySheet({ methodsQuery, ...props }) {
  const { t } = useTranslation('autopay');
  if (methodsQuery.data) return <AutopayForm methods={methodsQuery.data.items} {...props} />;
  return (
    <Sheet icon="repeat-outline" title={t('title')} onClose={props.onClose}>
      <QueryBoundary query={methodsQuery} />
    </Sheet>
  );
}

function AutopayForm({ lease, methods, defaultMethodRef, onClose }) {
  const { t } = useTranslation('autopay');
  const form = useInputForm({
    schema: autopayInput,
    defaultValues: { paymentMethodRef: defaultMethodRef },
    toInput: ({ paymentMethodRef }) => ({
      active: true,
      paymentMethodRef: findSelectedMethod(methods, paymentMethodRef)?.ref,
    }),
    async onSubmit(input, mutate) {
      await mutate(setAutopay, { id: lease.id, ...input });
      onClose();
    },
  });
  const selectedMethod = findSelectedMethod(methods, form.watch('paymentMethodRef'));
  const date = formatDate(lease.autopay.nextDebitOn);
  const dueNowCents = lease.dueCents - lease.pendingCents;
  return (
    <FormSheet
      form={form}
      icon="repeat-outline"
      title={t('title')}
      subtitle={formatClampedPlace(lease)}
      submitLabel={t(lease.autopay.active ? 'setup.save' : 'setup.action')}
      onClose={onClose}
    >
      <Text tone="secondary">{t('setup.text', { date })}</Text>
      {dueNowCents >= MIN_PAYMENT_CENTS && (
        <Banner tone="warning" text={t('setup.dueNow', { amount: formatMoney(dueNowCents) })} />
      )}
      <PaymentMethodField
        name="paymentMethodRef"
        methods={methods}
        selectedMethod={selectedMethod}
      />
    </FormSheet>
  );
}
