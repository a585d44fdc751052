import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/modals';
import { Button } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { undoSettlement } from '@/store/endpoints/ledger';

export default function UndoSettlementButton({ lease }) {
  const { t } = useTranslation('tenancy');
  const sheet = useSheet();
  const confirmUndo = () =>
    sheet.open(ConfirmSheet, {
      danger: true,
      icon: 'arrow-undo-outline',
      title: t('undoSettlement.question'),
      subtitle: lease.tenantNames,
      text: t('undoSettlement.text'),
      confirmLabel: t('undoSettlement.title'),
      onConfirm: (mutate) => mutate(undoSettlement, { id: lease.id }),
    });
  return (
    <>
      <Button
        compact
        variant="quietDanger"
        label={t('undoSettlement.title')}
        onPress={confirmUndo}
      />
      {sheet.element}
    </>
  );
}
