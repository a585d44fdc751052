import { t } from 'i18next';
import ParsedField from '../ParsedField';

function parseNumber(text) {
  const digits = text.trim().replace(/\s*(%|st|nd|rd|th)$/i, '');
  return /^(\d+\.?\d*|\.\d+)$/.test(digits)
    ? { value: Number(digits) }
    : { error: t('common:notANumber') };
}

export default function NumberField({ decimal, ...props }) {
  return (
    <ParsedField
      parse={parseNumber}
      format={String}
      inputMode={decimal ? 'decimal' : 'numeric'}
      {...props}
    />
  );
}
