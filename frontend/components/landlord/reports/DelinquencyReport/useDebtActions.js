import { formatMoney } from '@gablebook/rules/money.js';
import { formatClampedPlace } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '@/components/modals';
import { useToast } from '@/contexts/toasts';
import { useAction } from '@/hooks/useAction';
import { getLedger } from '@/store/endpoints/ledger';
import { sendOverdueReminder } from '@/store/endpoints/reports';
import OfflinePaymentSheet from '../../ledger/OfflinePaymentSheet';

/** Returns a function from a delinquency row to the `Button` props of its actions, which open in `sheet`. */
export function useDebtActions(sheet) {
  const { t } = useTranslation('reports', { keyPrefix: 'delinquency' });
  const dispatch = useDispatch();
  const showToast = useToast();

  // The row may be of a past date, so the form is filled from the ledger as it is now.
  const openPaymentForm = useAction(async (mutate, { leaseId: id, tenantNames }) => {
    const ledger = await dispatch(
      getLedger.initiate({ id }, { subscribe: false, forceRefetch: true }),
    ).unwrap();
    sheet.open(OfflinePaymentSheet, { lease: { id, tenantNames }, ledger });
  });

  const confirmReminder = (row) =>
    sheet.open(ConfirmSheet, {
      icon: 'notifications-outline',
      title: t('sendReminder'),
      subtitle: formatClampedPlace(row),
      text: t('reminderText', { tenants: row.tenantNames }),
      confirmLabel: t('send'),
      async onConfirm(mutate) {
        const { amountCents } = await mutate(sendOverdueReminder, { id: row.leaseId });
        showToast(t('reminderSent', { amount: formatMoney(amountCents) }));
      },
    });

  return (row) => [
    { label: t('recordPayment'), onPress: () => openPaymentForm.run(row) },
    { label: t('sendReminder'), onPress: () => confirmReminder(row) },
  ];
}
