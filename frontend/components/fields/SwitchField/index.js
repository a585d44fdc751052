import { SwitchRow, Text } from '@/components/ui';
import { useField } from '../useField';

/** A row for a `RowGroup`, with the props of a `Row`. */
export default function SwitchField({ name, detail, onValueChange, ...rowProps }) {
  const { value, onChange, error } = useField(name);
  const detailOrError = error ? (
    <Text variant="caption" tone="danger" role="alert">
      {error}
    </Text>
  ) : (
    detail
  );

  function handleChange(isOn) {
    onChange(isOn);
    onValueChange?.(isOn);
  }

  return <SwitchRow value={value} onChange={handleChange} detail={detailOrError} {...rowProps} />;
}
