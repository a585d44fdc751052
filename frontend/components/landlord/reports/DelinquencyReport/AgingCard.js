import {
  AGING_COLUMNS,
  KIND_COLUMNS,
  PENDING_COLUMN,
} from '@gablebook/rules/reports/delinquency.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount, Card, SplitBar, Stack, Text, Touchable } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { agingColors } from '@/styles/theme';
import styles from './styles';

/** The total past due, by age and by kind. Pressing a figure calls `onOpenColumn(column)`. */
export default function AgingCard({ totals, onOpenColumn }) {
  const { t } = useTranslation('reports');
  const isWide = useIsWide();
  const renderFigure = (column, dotColor) => (
    <Touchable
      key={column.key}
      style={[styles.figure, isWide && styles.wideFigure]}
      onPress={() => onOpenColumn(column)}
    >
      <Stack row gap="sm">
        {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
        <Text variant="caption">{column.title}</Text>
      </Stack>
      <Amount
        cents={totals[column.key]}
        tone={totals[column.key] === 0 ? 'secondary' : undefined}
      />
    </Touchable>
  );
  return (
    <Card variant="hero">
      <Stack gap="xs">
        <Text variant="label">{t('delinquency.pastDue')}</Text>
        <Amount variant="hero" cents={totals.totalCents} />
      </Stack>
      <SplitBar
        parts={AGING_COLUMNS.map(({ key }, index) => ({
          value: totals[key],
          fill: agingColors[index],
        }))}
      />
      <View style={styles.figures}>
        {AGING_COLUMNS.map((column, index) => renderFigure(column, agingColors[index]))}
      </View>
      <View style={[styles.figures, styles.kinds]}>
        {[...KIND_COLUMNS, PENDING_COLUMN].map((column) => renderFigure(column))}
      </View>
    </Card>
  );
}
