import { settlementInput } from '@gablebook/rules/inputs/ledger.js';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/modals';
import { QueryBoundary } from '@/components/ui';
import { useToast } from '@/contexts/toasts';
import { useInputForm } from '@/hooks/useInputForm';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getSettlementPreview, settleDeposit } from '@/store/endpoints/ledger';
import SettlementFields from './SettlementFields';

export default function SettlementSheet({ lease, onAddCharge, onClose }) {
  const { t } = useTranslation('tenancy');
  const showToast = useToast();
  const query = useScreenQuery(getSettlementPreview, { id: lease.id });
  const form = useInputForm({
    schema: settlementInput,
    defaultValues: { applyCents: null },
    async onSubmit(input, mutate) {
      await mutate(settleDeposit, { id: lease.id, ...input });
      showToast(t('settlement.toast'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      icon="key-outline"
      title={t('settlement.title')}
      subtitle={lease.tenantNames}
      submitLabel={t('settlement.submit')}
      isLoading={!query.data}
      onClose={onClose}
    >
      <QueryBoundary query={query}>
        {(preview) => (
          <SettlementFields form={form} lease={lease} preview={preview} onAddCharge={onAddCharge} />
        )}
      </QueryBoundary>
    </FormSheet>
  );
}
