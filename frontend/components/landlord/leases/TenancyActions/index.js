import { formatDate } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/modals';
import { Row, RowGroup, Section } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { continueMonthToMonth } from '@/store/endpoints/leases';
import SettleDepositRow from '../../ledger/SettleDepositRow';
import EndLeaseSheet from '../EndLeaseSheet';
import RenewalRow from './RenewalRow';

/** The ways in which a signed lease can go on or end. */
export default function TenancyActions({ lease, ledger, renewal }) {
  const { t } = useTranslation('tenancy');
  const sheet = useSheet();
  const isActive = lease.status === 'active';
  const terms = { date: formatDate(lease.endOn), amount: formatMoney(lease.rentCents) };
  const confirmMonthToMonth = () =>
    sheet.open(ConfirmSheet, {
      icon: 'calendar-outline',
      title: t('monthToMonth.question'),
      subtitle: lease.tenantNames,
      text: t('monthToMonth.text', terms),
      confirmLabel: t('monthToMonth.submit'),
      onConfirm: (mutate) => mutate(continueMonthToMonth, { id: lease.id }),
    });
  return (
    <Section title={t('title')}>
      <RowGroup>
        <RenewalRow lease={lease} renewal={renewal} />
        {isActive && !lease.monthToMonth && !renewal?.activatedOn && (
          <Row
            icon="calendar-outline"
            tone="info"
            title={t('monthToMonth.title')}
            detail={t('monthToMonth.detail', terms)}
            onPress={confirmMonthToMonth}
          />
        )}
        <Row
          icon="exit-outline"
          tone={isActive ? 'danger' : 'neutral'}
          title={t('ending.title', { context: lease.status })}
          detail={t('ending.detail', { context: lease.status })}
          onPress={() => sheet.open(EndLeaseSheet, { lease, ledger, renewal })}
        />
        {ledger.depositHeldCents > 0 && !renewal?.activatedOn && (
          <SettleDepositRow lease={lease} heldCents={ledger.depositHeldCents} />
        )}
      </RowGroup>
      {sheet.element}
    </Section>
  );
}
