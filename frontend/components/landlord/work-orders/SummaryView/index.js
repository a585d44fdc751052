import { formatDate } from '@gablebook/rules/date-text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  Button,
  Card,
  FigureTile,
  Grid,
  KeyValue,
  Section,
  SplitBar,
  Stack,
  Text,
} from '@/components/ui';
import { joinParts } from '@/services/formatting';
import UnpostedPill from '../UnpostedPill';

const INITIAL_ROW_COUNT = 8;

/** `asOf` is the date of the open and overdue counts, or null for today. */
export default function SummaryView({ summary, asOf }) {
  const { t } = useTranslation('workOrders');
  const asOfNote = asOf ? t('summary.asOf', { date: formatDate(asOf) }) : t('today');
  return (
    <>
      <Grid>
        <FigureTile
          icon="construct-outline"
          tone="info"
          label={t('home.tile')}
          figure={summary.openCount}
          note={asOfNote}
        />
        <FigureTile
          icon="alarm-outline"
          tone="danger"
          label={t('filters.overdue')}
          figure={summary.overdueCount}
          note={asOfNote}
        />
        <FigureTile
          icon="checkmark-circle-outline"
          label={t('summary.completed')}
          figure={summary.completedCount}
          note={t('summary.created', { count: summary.createdCount })}
        />
        <FigureTile
          icon="time-outline"
          tone="warning"
          label={t('summary.median')}
          figure={summary.medianDays ?? '–'}
          note={t('summary.medianNote')}
        />
      </Grid>
      <Card variant="hero">
        <Stack gap="xs">
          <Text variant="label">{t('summary.spend')}</Text>
          <Amount variant="hero" cents={summary.spendCents} />
          <Text variant="caption">{t('summary.spendNote')}</Text>
        </Stack>
        {summary.unpostedCents > 0 && (
          <Stack row>
            <UnpostedPill cents={summary.unpostedCents} />
          </Stack>
        )}
      </Card>
      {summary.spendCents > 0 && (
        <Grid minWidth={280} gap="md">
          <SpendBreakdown
            title={t('summary.byCategory')}
            rows={summary.byCategory}
            getLabel={({ key }) => t(`category.${key}`)}
          />
          <SpendBreakdown
            title={t('summary.byProperty')}
            rows={summary.byProperty}
            getLabel={({ name }) => name}
          />
          <SpendBreakdown
            title={t('summary.byVendor')}
            rows={summary.byVendor}
            getLabel={({ name }) => name ?? t('summary.noVendor')}
          />
        </Grid>
      )}
    </>
  );
}

/** `rows` are sorted by amount, largest first. */
function SpendBreakdown({ title, rows, getLabel }) {
  const { t } = useTranslation('workOrders');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, INITIAL_ROW_COUNT);
  const maxCents = rows[0].amountCents;
  return (
    <Section title={title}>
      <Card>
        {visibleRows.map((row) => (
          <Stack key={String(row.key)} gap="xs">
            <KeyValue
              label={joinParts(getLabel(row), t('summary.orderCount', { count: row.orderCount }))}
              cents={row.amountCents}
            />
            <SplitBar
              parts={[
                { value: row.amountCents, tone: 'warning' },
                { value: maxCents - row.amountCents },
              ]}
            />
          </Stack>
        ))}
        {visibleRows.length < rows.length && (
          <Button
            compact
            variant="quiet"
            label={t('summary.showAll', { count: rows.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}
