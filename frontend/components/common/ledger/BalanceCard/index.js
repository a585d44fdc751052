import { daysBetween } from '@gablebook/rules/calendar.js';
import { useTranslation } from 'react-i18next';
import { Amount, Card, KeyValue, Pill, Stack, Text } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { formatShortDate } from '@/services/formatting';
import { getUnpaidCents } from '../charge-amounts';
import { getChargeTitle } from '../charge-text';

const MAX_LINE_COUNT = 5;

/** The amount due with its open charges, oldest first. `children` are the card's buttons. */
export default function BalanceCard({ totals, openCharges, children }) {
  const { t } = useTranslation('ledger');
  const { role } = useUser();
  const { dueCents, pendingCents, owedBackCents, nextDueOn, today } = totals;
  const getLabel = (charge) =>
    charge.dueOn > today
      ? t('upcomingCharge', {
          title: getChargeTitle(charge, today),
          date: formatShortDate(charge.dueOn, today),
        })
      : getChargeTitle(charge, today);
  const listedCount = openCharges.length > MAX_LINE_COUNT ? MAX_LINE_COUNT - 1 : MAX_LINE_COUNT;
  const unlistedCharges = openCharges.slice(listedCount);
  return (
    <Card variant="hero">
      <Stack gap="none">
        <Stack row spread>
          <Text variant="label">{t('balanceDue')}</Text>
          <BalancePill openCharges={openCharges} today={today} />
        </Stack>
        <Amount variant="hero" cents={dueCents} />
      </Stack>
      {openCharges.length > 0 && (
        <Stack gap="sm">
          {openCharges.slice(0, listedCount).map((charge) => (
            <KeyValue
              key={charge.id}
              label={getLabel(charge)}
              cents={getUnpaidCents(charge)}
              tone={charge.dueOn > today ? 'secondary' : undefined}
            />
          ))}
          {unlistedCharges.length > 0 && (
            <KeyValue
              label={t('moreCharges', { count: unlistedCharges.length })}
              cents={unlistedCharges.reduce((sum, charge) => sum + getUnpaidCents(charge), 0)}
            />
          )}
          {pendingCents > 0 && (
            <KeyValue label={t('pendingTotal')} cents={pendingCents} tone="info" />
          )}
        </Stack>
      )}
      {owedBackCents > 0 && (
        <Stack gap="none">
          <KeyValue label={t(`owedBack.${role}.label`)} cents={owedBackCents} tone="warning" />
          <Text variant="caption">{t(`owedBack.${role}.hint`)}</Text>
        </Stack>
      )}
      {children}
      {Boolean(nextDueOn) && (
        <Text variant="caption" align="center">
          {t('nextRentDue', { date: formatShortDate(nextDueOn, today) })}
        </Text>
      )}
    </Card>
  );
}

function BalancePill({ openCharges, today }) {
  const { t } = useTranslation('ledger');
  const dueCharges = openCharges.filter((charge) => charge.dueOn <= today);
  if (dueCharges.length === 0) return <Pill tone="good" label={t('paidUp')} />;
  const oldestUncovered = dueCharges.find((charge) => getUnpaidCents(charge) > charge.pendingCents);
  if (!oldestUncovered) return <Pill tone="info" label={t('paymentPending')} />;
  const daysLate = daysBetween(oldestUncovered.dueOn, today);
  return (
    <Pill tone={daysLate > 0 ? 'danger' : 'warning'} label={t('daysLate', { count: daysLate })} />
  );
}
