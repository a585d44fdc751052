import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';
import { color, font, size } from '@/styles/theme';
import MonthBars from './MonthBars';
import { formatTick, getTicks } from './scale';
import styles from './styles';

const AXIS_WIDTH = 38;
// The default range has six months, which should not scroll.
const PREFERRED_WIDTH = AXIS_WIDTH + 6 * size.touch;
// On a small phone the chart extends this far into its card's padding, two thirds on the right.
const MAX_OVERHANG = 24;
const PLOT_HEIGHT = 140;
// Leaves room for half of the first and the last tick label.
const PLOT_PADDING = 8;

/** A bar chart of `months`. When they do not fit as touch targets, it scrolls, and starts at the end. */
export default function MonthChart({ months, availableWidth, selectedMonth, onSelectMonth }) {
  const { t } = useTranslation('reports');
  const overhang = Math.min(MAX_OVERHANG, Math.max(0, PREFERRED_WIDTH - availableWidth));
  const width = availableWidth + overhang;
  const plotWidth = width - AXIS_WIDTH;
  const maxCount = Math.floor(plotWidth / size.touch);
  // Half a month at the edge shows that the chart scrolls.
  const visibleCount = months.length <= maxCount ? months.length : maxCount - 0.5;
  const monthWidth = plotWidth / visibleCount;
  const ticks = getTicks(
    months.flatMap(({ incomeCents, expenseCents }) => [incomeCents, expenseCents]),
  );
  const pointsPerCent = (PLOT_HEIGHT - 2 * PLOT_PADDING) / (ticks.at(-1) - ticks[0]);
  const getY = (cents) => PLOT_PADDING + (ticks.at(-1) - cents) * pointsPerCent;

  const renderMonth = ({ item, index }) => (
    <MonthBars
      item={item}
      width={monthWidth}
      height={PLOT_HEIGHT}
      getY={getY}
      showsYear={months.length > 12 || index === 0 || item.month.endsWith('-01')}
      isSelected={item.month === selectedMonth}
      onPress={() => onSelectMonth(item.month === selectedMonth ? null : item.month)}
    />
  );
  return (
    <View
      role="group"
      aria-label={t('income.chart')}
      style={{ width, marginLeft: -overhang / 3, paddingLeft: AXIS_WIDTH }}
    >
      <View aria-hidden style={styles.grid}>
        <Svg width={width} height={PLOT_HEIGHT}>
          {ticks.map((cents) => (
            <Fragment key={cents}>
              <SvgText
                x={0}
                y={getY(cents) + 4}
                fill={color.secondary}
                fontFamily={font.regular}
                fontSize={12}
              >
                {formatTick(cents)}
              </SvgText>
              <Line
                x1={AXIS_WIDTH}
                x2={width}
                y1={getY(cents)}
                y2={getY(cents)}
                stroke={color.divider}
              />
            </Fragment>
          ))}
        </Svg>
      </View>
      <FlatList
        horizontal
        data={months}
        keyExtractor={({ month }) => month}
        getItemLayout={(data, index) => ({ index, length: monthWidth, offset: monthWidth * index })}
        initialScrollIndex={months.length - Math.floor(visibleCount)}
        initialNumToRender={maxCount}
        windowSize={5}
        persistentScrollbar
        renderItem={renderMonth}
      />
    </View>
  );
}
