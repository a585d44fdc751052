import { formatMonth, shortMonthName } from '@gablebook/rules/date-text.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { t } from 'i18next';
import Svg, { Rect } from 'react-native-svg';
import { Text, Touchable } from '@/components/ui';
import { tones } from '@/styles/theme';
import styles from './styles';

const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 2;

export const describeMonth = ({ month, incomeCents, expenseCents, netCents }) =>
  t('reports:income.monthSummary', {
    month: formatMonth(month),
    income: formatMoney(incomeCents),
    expenses: formatMoney(expenseCents),
    net: formatMoney(netCents),
  });

/** One month's pair of bars, as a toggle button. `getY(cents)` maps an amount into `height`. */
export default function MonthBars({ item, width, height, getY, showsYear, isSelected, onPress }) {
  const barWidth = Math.min(MAX_BAR_WIDTH, width * 0.3);
  function renderBar(cents, x, tone) {
    if (cents === 0) return null;
    const barHeight = Math.max(MIN_BAR_HEIGHT, Math.abs(getY(cents) - getY(0)));
    return (
      <Rect
        x={x}
        y={cents > 0 ? getY(0) - barHeight : getY(0)}
        width={barWidth}
        height={barHeight}
        rx={3}
        fill={tones[tone].fill}
      />
    );
  }
  return (
    <Touchable
      aria-label={describeMonth(item)}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      style={[styles.month, { width }, isSelected && styles.selectedMonth]}
      onPress={onPress}
    >
      <Svg aria-hidden width={width} height={height}>
        {renderBar(item.incomeCents, width / 2 - barWidth - 1, 'good')}
        {renderBar(item.expenseCents, width / 2 + 1, 'warning')}
      </Svg>
      <Text
        variant="caption"
        align="center"
        tone={isSelected ? 'text' : undefined}
        maxFontSizeMultiplier={1.3}
      >
        {shortMonthName(item.month)}
        {showsYear && `\n${item.month.slice(0, 4)}`}
      </Text>
    </Touchable>
  );
}
