import { paymentInput } from '@gablebook/rules/inputs/ledger.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { formatClampedPlace } from '@gablebook/rules/place.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import BalanceCard from '@/components/common/ledger/BalanceCard';
import {
  getDefaultPaymentCents,
  getPayableCharges,
} from '@/components/common/ledger/charge-amounts';
import { Form, FormButtons, MoneyField } from '@/components/fields';
import { RowGroup, Screen } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';
import { createPayment } from '@/store/endpoints/payments';
import AutopayRow from '../AutopayRow';
import { findSelectedMethod } from '../payment-methods';
import PaymentMethodField from '../PaymentMethodField';

export default function PayRentForm({ lease, methods }) {
  const { t } = useTranslation('payments');
  const form = useInputForm({
    schema: paymentInput,
    defaultValues: {
      leaseId: lease.id,
      amountCents: getDefaultPaymentCents(getPayableCharges(lease.openCharges), lease.today),
      paymentMethodRef: null,
    },
    // Neither the amount nor the idempotency key of a draft may carry over to other charges.
    draftKey: `payment:${lease.openCharges.map(({ id }) => id).join()}`,
    toInput(values) {
      const method = findSelectedMethod(methods, values.paymentMethodRef);
      return { ...values, method: method?.method, paymentMethodRef: method?.ref };
    },
    async onSubmit(input, mutate) {
      const payment = await mutate(createPayment, input);
      router.replace(`/payments/${payment.id}`);
    },
  });
  const [amountCents, paymentMethodRef] = form.watch(['amountCents', 'paymentMethodRef']);
  const submitLabel = Number.isInteger(amountCents)
    ? t('payAmount', { amount: formatMoney(amountCents) })
    : t('pay');
  return (
    <Screen
      narrow
      back="/portal"
      title={t('payRent')}
      subtitle={formatClampedPlace(lease)}
      footer={<FormButtons form={form} label={submitLabel} />}
    >
      <Form form={form}>
        <BalanceCard totals={lease} openCharges={lease.openCharges} />
        <MoneyField
          name="amountCents"
          label={t('amount')}
          hint={t('amountHint', { amount: formatMoney(lease.payableCents) })}
          selectTextOnFocus
          submitOnReturn={false}
        />
        <PaymentMethodField
          name="paymentMethodRef"
          methods={methods}
          selectedMethod={findSelectedMethod(methods, paymentMethodRef)}
        />
        <RowGroup>
          <AutopayRow lease={lease} defaultMethodRef={paymentMethodRef} />
        </RowGroup>
      </Form>
    </Screen>
  );
}
