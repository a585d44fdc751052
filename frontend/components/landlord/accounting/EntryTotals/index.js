import { t } from 'i18next';
import { Amount, Card, Grid, KeyValue, Stack, Text } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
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
  const isWide = useIsWide();
  const netFigures = getNetFigures(totals);
  const belowNetFigures = totals.belowNet.map(({ category, amountCents }) => ({
    label: t(`categories:${category}`),
    cents: amountCents,
    tone: 'secondary',
  }));
  const [headline, ...details] = netFigures.length > 0 ? netFigures : belowNetFigures;
  return (
    <Card variant="hero" style={isStale && styles.stale}>
      <Grid minWidth={260} gap={isWide ? 'xl' : 'ms'}>
        <Stack gap="xs">
          <Text variant="label">{headline.label}</Text>
          <Amount
            variant="figure"
            cents={headline.cents}
            tone={headline.cents < 0 ? 'danger' : undefined}
          />
          {details.map(renderFigure)}
        </Stack>
        {belowNetFigures.length > 0 && (
          <Stack gap="xs">
            <Text variant="label">{t('accounting:categoryHint.belowNet')}</Text>
            {netFigures.length > 0 && belowNetFigures.map(renderFigure)}
          </Stack>
        )}
      </Grid>
    </Card>
  );
}
