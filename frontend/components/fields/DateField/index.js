import { readDate, slashedDate } from '@gablebook/rules/date-text.js';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import MaskInput from 'react-native-mask-input';
import ParsedField from '../ParsedField';
import CalendarButton from './CalendarButton';
import styles from './styles';

const DATE_MASK = [/\d/, /\d/, '/', /\d/, /\d/, '/', /\d/, /\d/, /\d/, /\d/];
const MASKABLE_PATTERN = /^(0[1-9]|1[0-2])\/?(\d{0,2}|\d{2}\/?\d{0,4})$/;

/** Inserts slashes into digits typed as MMDDYYYY, and passes any other format through. */
const getDateMask = (text = '') =>
  MASKABLE_PATTERN.test(text) ? DATE_MASK : Array.from({ length: text.length }, () => /./);

function parseDate(text) {
  const { date, problem } = readDate(text);
  return { value: date, error: problem };
}

/** Typed, or picked from the platform's calendar. Its value is `YYYY-MM-DD`. */
export default function DateField(props) {
  const { t } = useTranslation();
  return (
    <ParsedField
      as={MaskInput}
      mask={getDateMask}
      parse={parseDate}
      format={slashedDate}
      keyboardType={Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' })}
      placeholder={t('datePattern')}
      style={styles.input}
      renderAfter={(date) => (
        <CalendarButton {...date} title={props.label} label={t('openCalendar')} />
      )}
      {...props}
    />
  );
}
