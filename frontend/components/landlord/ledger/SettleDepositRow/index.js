import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import ChargeSheet from '../ChargeSheet';
import SettlementSheet from '../SettlementSheet';

export default function SettleDepositRow({ lease, heldCents }) {
  const { t } = useTranslation('tenancy');
  const sheet = useSheet();

  function openSettlement() {
    sheet.open(SettlementSheet, { lease, onAddCharge: openChargeForm });
  }

  function openChargeForm() {
    sheet.open(ChargeSheet, { lease, defaultDueOn: lease.today, onSaved: openSettlement });
  }

  return (
    <>
      <Row
        icon="key-outline"
        tone={lease.status === 'ended' ? 'warning' : 'neutral'}
        title={t('settlement.title')}
        detail={t('settlement.detail', { amount: formatMoney(heldCents) })}
        onPress={openSettlement}
      />
      {sheet.element}
    </>
  );
}
