import { Segments } from '@/components/ui';
import FieldLayout from '../FieldLayout';
import { useField } from '../useField';

export default function SegmentsField({ name, label, hint, options, onValueChange }) {
  const { value, onChange, error } = useField(name);
  const handleChange = (selected) => {
    onChange(selected);
    if (selected !== value) onValueChange?.(selected);
  };
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <Segments label={label} options={options} value={value} onChange={handleChange} />
    </FieldLayout>
  );
}
