import { useTranslation } from 'react-i18next';
import { Amount, Row } from '@/components/ui';

export default function LedgerLinkRow({ lease }) {
  const { t } = useTranslation('ledger');
  const hasBalance = lease.dueCents > 0;
  return (
    <Row
      chevron
      icon="receipt-outline"
      tone={hasBalance ? 'danger' : 'good'}
      title={t('title')}
      detail={t(hasBalance ? 'balanceDue' : 'paidUp')}
      href={`/ledger/${lease.id}`}
    >
      <Amount cents={lease.dueCents} tone={hasBalance ? 'danger' : undefined} />
    </Row>
  );
}
