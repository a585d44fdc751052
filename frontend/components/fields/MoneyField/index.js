import { groupedAmount, readAmount } from '@gablebook/rules/money.js';
import MaskInput from 'react-native-mask-input';
import { Text } from '@/components/ui';
import ParsedField from '../ParsedField';

// The library's own money mask fills from the right, so 1200 would be $12.00. This one only drops
// a dollar sign, which the field already shows. Dropping more could change the amount.
const getAmountMask = (text = '') => Array.from({ length: text.length }, () => /[^$]/);

function parseAmount(text) {
  const { cents, problem } = readAmount(text);
  return { value: cents, error: problem };
}

/** Typed in dollars. Its value is cents. */
export default function MoneyField(props) {
  return (
    <ParsedField
      as={MaskInput}
      mask={getAmountMask}
      parse={parseAmount}
      format={groupedAmount}
      inputMode="decimal"
      placeholder="0.00"
      before={
        <Text tone="secondary" aria-hidden>
          $
        </Text>
      }
      {...props}
    />
  );
}
