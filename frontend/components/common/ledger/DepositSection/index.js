import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import SettleDepositRow from '@/components/landlord/ledger/SettleDepositRow';
import UndoSettlementButton from '@/components/landlord/ledger/UndoSettlementButton';
import { Amount, Pill, Row, RowGroup, Section } from '@/components/ui';
import { formatShortDate } from '@/services/formatting';
import DepositStatement from '../DepositStatement';

/** The deposit that a lease holds, and each settlement of it. */
export default function DepositSection({ lease, ledger, isLandlord }) {
  const { t } = useTranslation('tenancy');
  const { depositHeldCents, settlements, today } = ledger;
  const getTitle = ({ settledOn }) =>
    t('settlement.settledOn', { date: formatShortDate(settledOn, today) });

  const renderSettlement = (settlement) => (
    <Section key={settlement.createdAt} title={getTitle(settlement)}>
      <DepositStatement
        heldCents={settlement.heldCents}
        items={settlement.items}
        today={today}
        restLabel={t(isLandlord ? 'settlement.returnedToTenant' : 'settlement.returnedToYou')}
      >
        {isLandlord && settlement === settlements.at(-1) && <UndoSettlementButton lease={lease} />}
      </DepositStatement>
    </Section>
  );

  const renderUndoneSettlement = (settlement) => (
    <RowGroup key={settlement.createdAt}>
      <Row
        title={getTitle(settlement)}
        detail={t('settlement.summary', {
          kept: formatMoney(settlement.appliedCents),
          returned: formatMoney(settlement.returnedCents),
        })}
      >
        <Pill label={t('ledger:undone')} />
      </Row>
    </RowGroup>
  );

  return (
    <>
      {depositHeldCents > 0 && (
        <RowGroup>
          <Row icon="shield-checkmark-outline" tone="info" title={t('ledger:depositHeld')}>
            <Amount cents={depositHeldCents} />
          </Row>
          {isLandlord && <SettleDepositRow lease={lease} heldCents={depositHeldCents} />}
        </RowGroup>
      )}
      {settlements.map((settlement) =>
        settlement.isUndone ? renderUndoneSettlement(settlement) : renderSettlement(settlement),
      )}
    </>
  );
}
