import { useTranslation } from 'react-i18next';
import { Amount, Card, SplitBar, Stack, Text } from '@/components/ui';
import { goToTab } from '@/services/navigation';

export default function RentSummaryCard({ home }) {
  const { t } = useTranslation('home');
  const totals = [
    { label: t('rent.due'), cents: home.rentDueCents },
    { label: t('rent.pending'), cents: home.rentPendingCents, tone: 'info' },
    { label: t('rent.overdue'), cents: home.rentOverdueCents, tone: 'danger' },
  ];
  return (
    <Card variant="hero" href="/reports" navigate={goToTab}>
      <Stack gap="xs">
        <Text variant="label">{t('rent.collected')}</Text>
        <Amount variant="hero" cents={home.rentCollectedCents} />
      </Stack>
      <SplitBar parts={getBarParts(home)} />
      <Stack row spread wrap>
        {totals.map(({ label, cents, tone }) => (
          <Stack key={label} gap="none">
            <Text variant="caption">{label}</Text>
            <Amount cents={cents} tone={cents > 0 ? tone : undefined} />
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}

/** Overdue rent can also be pending, so the overdue part is capped to keep the sum at the total. */
function getBarParts({ rentDueCents, rentCollectedCents, rentPendingCents, rentOverdueCents }) {
  const remainingCents = rentDueCents - rentCollectedCents - rentPendingCents;
  const overdueCents = Math.min(rentOverdueCents, remainingCents);
  return [
    { value: rentCollectedCents, tone: 'good' },
    { value: rentPendingCents, tone: 'info' },
    { value: overdueCents, tone: 'danger' },
    { value: remainingCents - overdueCents },
  ];
}
