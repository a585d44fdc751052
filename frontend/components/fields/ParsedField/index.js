import { useState } from 'react';
import { TextBox } from '@/components/ui';
import FieldLayout from '../FieldLayout';
import { useField } from '../useField';

/**
 * A text field with a non-text value. `parse(text)` returns `{value}` or `{error}`, and
 * `format(value)` the text shown on blur. Unparsable text is stored as `{text, parseError}`, which
 * every schema rejects.
 */
export default function ParsedField({
  name,
  label,
  hint,
  parse,
  format,
  renderAfter,
  onValueChange,
  submitOnReturn = true,
  ...inputProps
}) {
  const { value, onChange, markTouched, inputRef, error, submit } = useField(name);
  const [rawInput, setRawInput] = useState(null);
  const isEmpty = value === null || value === undefined;
  const formattedText = isEmpty ? '' : (value.text ?? format(value));

  function setValue(nextValue) {
    // Marked first, because `onChange` stores the draft with its touched fields.
    markTouched();
    onChange(nextValue);
    if (nextValue !== null && !nextValue.parseError) onValueChange?.(nextValue);
  }

  function handleChangeText(text) {
    const result = text.trim() ? parse(text) : { value: null };
    const nextValue = result.error ? { text, parseError: result.error } : result.value;
    setRawInput({ text, value: nextValue });
    setValue(nextValue);
  }

  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <TextBox
        ref={inputRef}
        aria-label={label}
        value={rawInput && rawInput.value === value ? rawInput.text : formattedText}
        invalid={Boolean(error)}
        after={renderAfter?.({
          value: isEmpty || value.parseError ? null : value,
          onChange: setValue,
        })}
        onChangeText={handleChangeText}
        onBlur={() => setRawInput(null)}
        onSubmitEditing={submitOnReturn ? submit : undefined}
        {...inputProps}
      />
    </FieldLayout>
  );
}
