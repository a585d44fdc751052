import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { Amount, Pill, Row } from '@/components/ui';
import { formatShortDate, joinParts } from '@/services/formatting';
import { getUnpaidCents } from '../charge-amounts';
import { getChargeTitle } from '../charge-text';

const KIND_ICONS = {
  rent: 'home-outline',
  late_fee: 'alarm-outline',
  deposit: 'shield-checkmark-outline',
  other: 'receipt-outline',
};
const STATUS_TONES = { open: 'warning', paid: 'good', void: 'neutral' };

export default function ChargeRow({ charge, today }) {
  const { t } = useTranslation('ledger');
  const unpaidCents = getUnpaidCents(charge);
  const isPartlyPaid = charge.status === 'open' && unpaidCents < charge.amountCents;
  const detail = joinParts(
    t('dueOn', { date: formatShortDate(charge.dueOn, today) }),
    isPartlyPaid && t('amountLeft', { amount: formatMoney(unpaidCents) }),
  );
  return (
    <Row
      icon={KIND_ICONS[charge.kind]}
      tone="neutral"
      title={getChargeTitle(charge)}
      detail={detail}
      lines={2}
    >
      <Amount cents={charge.amountCents} struck={charge.status === 'void'} />
      <Pill tone={STATUS_TONES[charge.status]} label={t(`chargeStatus.${charge.status}`)} />
    </Row>
  );
}
