import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '@/components/ui';
import FieldLayout from '../FieldLayout';
import { useField } from '../useField';
import styles from './styles';

const CODE_LENGTH = 6;

/** Six digit boxes under one transparent input, so paste and one-time-code autofill work. */
export default function CodeField({ name, label }) {
  const { value, onChange, inputRef, error, submit } = useField(name);
  const [focused, setFocused] = useState(false);

  function handleChangeText(text) {
    const digits = text.replace(/\D/g, '');
    // Typing after a complete code replaces it.
    const code = (
      value.length === CODE_LENGTH && digits.length > CODE_LENGTH
        ? digits.replace(value, '')
        : digits
    ).slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH) submit();
  }

  return (
    <FieldLayout label={label} error={error}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              error && styles.invalid,
              focused && index === value.length && styles.focused,
            ]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
    </FieldLayout>
  );
}
