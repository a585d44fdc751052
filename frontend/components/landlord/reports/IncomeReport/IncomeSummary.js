import { formatMoney } from '@gablebook/rules/money.js';
import { useTranslation } from 'react-i18next';
import { Amount, Card, FigureTile, Grid, Pill, Stack, Text, Touchable } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { formatDateRange } from '@/services/formatting';
import { space } from '@/styles/theme';
import MonthChart from '../MonthChart';
import { describeMonth } from '../MonthChart/MonthBars';
import { useContentWidth } from '../useContentWidth';
import { buildEntriesHref, formatChange } from './statement';
import styles from './styles';

const CARD_INSET = 2 * (space.md + 1);
const LARGE_FIGURE_MIN_WIDTH = 860;
const MAX_HERO_LENGTH = 13;

/** The three totals and the chart: one card on a phone, and tiles above the chart on a wide screen. */
export default function IncomeSummary({ report, sections, selectedMonth, onSelectMonth }) {
  const width = useContentWidth();
  const Layout = useIsWide() ? WideSummary : PhoneSummary;
  const chart = report.months && report.categories.length > 0 && (
    <MonthChart
      months={report.months}
      availableWidth={width - CARD_INSET}
      selectedMonth={selectedMonth}
      onSelectMonth={onSelectMonth}
    />
  );
  return (
    <Layout
      report={report}
      sections={sections}
      chart={chart}
      width={width}
      selectedMonth={selectedMonth}
    />
  );
}

function PhoneSummary({ report, sections: { income, expenses, net }, chart }) {
  const { t } = useTranslation('reports', { keyPrefix: 'income' });
  const { amountCents } = net.total;
  const renderTotal = ({ title, total }, tone) => (
    <Touchable href={buildEntriesHref(report, total)} style={styles.total}>
      <Pill tone={tone} label={title} />
      <Amount cents={total.amountCents} />
      <Text variant="caption">{formatChange(total)}</Text>
    </Touchable>
  );
  return (
    <Card variant="tile">
      <Touchable href={buildEntriesHref(report, net.total)}>
        <Text variant="label">{t('net')}</Text>
        <Amount
          variant={formatMoney(amountCents).length > MAX_HERO_LENGTH ? 'figure' : 'hero'}
          cents={amountCents}
          tone={amountCents < 0 ? 'danger' : undefined}
        />
        <Text variant="caption">
          {t('changeFrom', {
            change: formatChange(net.total),
            dates: formatDateRange(report.previous),
          })}
        </Text>
      </Touchable>
      {chart}
      <Stack row wrap>
        {renderTotal(income, 'good')}
        {renderTotal(expenses, 'warning')}
      </Stack>
    </Card>
  );
}

function WideSummary({ report, sections: { income, expenses, net }, chart, width, selectedMonth }) {
  const { t } = useTranslation('reports', { keyPrefix: 'income' });
  const selectedItem = report.months?.find(({ month }) => month === selectedMonth);
  const renderTile = (label, total, icon, tone) => (
    <FigureTile
      small={width < LARGE_FIGURE_MIN_WIDTH}
      icon={icon}
      tone={tone}
      label={label}
      figure={formatMoney(total.amountCents)}
      note={t('changeFrom', {
        change: formatChange(total),
        dates: formatDateRange(report.previous),
      })}
      href={buildEntriesHref(report, total)}
    />
  );
  return (
    <>
      <Grid>
        {renderTile(t('income'), income.total, 'arrow-down-outline', 'good')}
        {renderTile(t('expenses'), expenses.total, 'arrow-up-outline', 'warning')}
        {renderTile(t('net'), net.total, 'wallet-outline', 'info')}
      </Grid>
      {chart && (
        <Card variant="tile">
          <Stack row gap="sm">
            <Pill tone="good" label={t('income')} />
            <Pill tone="warning" label={t('expenses')} />
            {selectedItem && (
              <Text variant="small" tone="text">
                {describeMonth(selectedItem)}
              </Text>
            )}
          </Stack>
          {chart}
        </Card>
      )}
    </>
  );
}
