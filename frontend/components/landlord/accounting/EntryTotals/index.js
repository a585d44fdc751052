import { t } from 'i18next';
import { Amount, Card, KeyValue, Stack, Text } from '@/components/ui';
import styles from './styles';

/** Returns net income with its two parts, or only the part that the entries have. */
function getNetFigures({ incomeCents, expenseCents, netCents, belowNet }) {
  const parts = [
    { label: t('accounting:totals.income'), cents: incomeCents },
    { label: t('accounting:totals.expense'), cents: expenseCents },
  ].filter(({ cents }) => cents !== 0);
  const hasOnlyBelowNet = parts.length === 0 && belowNet.length > 0;
  if (parts.length === 1 || hasOnlyBelowNet) return parts;
  return [{ label: t('accounting:totals.net'), cents: netCents }, ...parts];
}

const renderFigure = (figure) => <KeyValue key={figure.label} {...figure} />;

export default function EntryTotals({ totals, isStale }) {
  const netFigures = getNetFigures(totals);
  const belowNetFigures = totals.belowNet.map(({ category, amountCents }) => ({
    label: t(`categories:${category}`),
    cents: amountCents,
    tone: 'secondary',
  }));
  const headline = netFigures[0] ?? belowNetFigures[0];
  const isDetail = (figure) => figure !== headline;
  return (
    <Card variant="hero" style={isStale && styles.stale}>
      <Stack gap="xs">
        <Text variant="label">{headline.label}</Text>
        <Amount variant="figure" cents={headline.cents} />
        {netFigures.filter(isDetail).map(renderFigure)}
        {belowNetFigures.length > 0 && (
          <Text variant="tiny" style={styles.belowNetLabel}>
            {t('accounting:categoryHint.belowNet')}
          </Text>
        )}
        {belowNetFigures.filter(isDetail).map(renderFigure)}
      </Stack>
    </Card>
  );
}
