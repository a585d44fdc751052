import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { color } from '@/styles/theme';
import styles from './styles';

/** A styled text input with optional `before` and `after` adornments. */
export default function TextBox({
  as: Input = TextInput,
  before,
  after,
  invalid,
  onBlur,
  style,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        before && styles.withPrefix,
        focused && styles.focused,
        invalid && styles.invalid,
        focused && invalid && styles.focusedInvalid,
      ]}
    >
      {before}
      <Input
        aria-invalid={invalid}
        placeholderTextColor={color.muted}
        selectionColor={color.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.8}
        // iOS keeps the caret of a multiline input above the keyboard only if the input does not scroll.
        scrollEnabled={false}
        style={[
          styles.input,
          before && styles.withPrefixInput,
          input.multiline && styles.multiline,
          style,
        ]}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        {...input}
      />
      {after}
    </View>
  );
}
