import { formatMoney } from '@gablebook/rules/money.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EntryDetails from '@/components/landlord/accounting/EntryDetails';
import EntrySheet from '@/components/landlord/accounting/EntrySheet';
import { ConfirmSheet } from '@/components/modals';
import { Button, Screen } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSheet } from '@/hooks/useSheet';
import { goBack } from '@/services/navigation';
import { deleteEntry, getEntry } from '@/store/endpoints/accounting';

export default function EntryScreen() {
  const { t } = useTranslation('accounting');
  const { id } = useLocalSearchParams();
  const sheet = useSheet();
  const query = useScreenQuery(getEntry, { id });
  const entry = query.data;
  const isEditable = Boolean(entry) && !entry.paymentId;

  const openEntrySheet = () => sheet.open(EntrySheet, { entry });
  const confirmDeletion = () =>
    sheet.open(ConfirmSheet, {
      danger: true,
      icon: 'trash-outline',
      title: t('confirmDelete.title', { amount: formatMoney(entry.amountCents) }),
      text: t(entry.workOrderId ? 'confirmDelete.workOrderText' : 'confirmDelete.text'),
      confirmLabel: t('delete'),
      onConfirm: (mutate) => mutate(deleteEntry, { id }).then(() => goBack('/accounting')),
    });

  return (
    <>
      <Screen
        narrow
        back="/accounting"
        title={t(entry ? `types.${entry.type}` : 'entry')}
        actions={[
          isEditable && {
            icon: 'create-outline',
            label: t(`edit.${entry.type}`),
            onPress: openEntrySheet,
          },
        ]}
        query={query}
      >
        {() => (
          <>
            <EntryDetails entry={entry} onAddReceipt={isEditable ? openEntrySheet : undefined} />
            {isEditable && (
              <Button variant="quietDanger" label={t('delete')} onPress={confirmDeletion} />
            )}
          </>
        )}
      </Screen>
      {sheet.element}
    </>
  );
}
