import { Chip } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import OptionSheet from '../OptionSheet';

/** A chip that shows the selected option, and opens an `OptionSheet` with the same props. */
export default function FilterChip(props) {
  const { title, options, value } = props;
  const sheet = useSheet(props);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        icon="chevron-down"
        onPress={() => sheet.open(OptionSheet)}
      />
      {sheet.element}
    </>
  );
}
