import { formatMoney } from '@gablebook/rules/money.js';
import { Text, Touchable } from '@/components/ui';
import { getCellStyle } from './layout';
import styles from './styles';

/** An amount that links to `href`. Screen readers announce it with `rowTitle` and its column. */
export default function AmountCell({ column, rowTitle, cents, href, isStrong }) {
  const amount = formatMoney(cents);
  const positiveTone = column.isHighlighted ? 'good' : 'text';
  return (
    <Touchable
      href={href}
      aria-label={`${rowTitle}, ${column.title}: ${amount}`}
      style={[styles.cell, styles.pressableCell, styles.numericCell, getCellStyle(column)]}
    >
      <Text
        variant="small"
        tone={cents < 0 ? 'danger' : positiveTone}
        style={isStrong && styles.strongText}
      >
        {amount}
      </Text>
    </Touchable>
  );
}
