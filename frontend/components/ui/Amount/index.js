import { formatMoney } from '@gablebook/rules/money.js';
import Text from '../Text';
import styles from './styles';

/** A formatted money amount that never wraps or shrinks. */
export default function Amount({ cents, variant = 'strong', struck, style, ...rest }) {
  return (
    <Text variant={variant} style={[styles.amount, struck && styles.struck, style]} {...rest}>
      {formatMoney(cents)}
    </Text>
  );
}
