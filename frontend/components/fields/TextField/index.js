import { TextBox } from '@/components/ui';
import FieldLayout from '../FieldLayout';
import { useField } from '../useField';

/** The props that make a text field one for an e-mail address. */
export const EMAIL_INPUT_PROPS = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false };

export default function TextField({ name, label, hint, submitOnReturn = true, ...inputProps }) {
  const { value, onChange, inputRef, error, submit } = useField(name);
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <TextBox
        ref={inputRef}
        aria-label={label}
        value={value ?? ''}
        invalid={Boolean(error)}
        onChangeText={onChange}
        onSubmitEditing={submitOnReturn && !inputProps.multiline ? submit : undefined}
        {...inputProps}
      />
    </FieldLayout>
  );
}
