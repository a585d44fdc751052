import { Chip } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import OptionSheet from '../OptionSheet';

/** A chip that shows the selected option, and opens an `OptionSheet` of `options`. */
export default function FilterChip({ title, options, value, onChange }) {
  const sheet = useSheet();
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        icon="chevron-down"
        onPress={() => sheet.open(OptionSheet, { title, options, value, onChange })}
      />
      {sheet.element}
    </>
  );
}
