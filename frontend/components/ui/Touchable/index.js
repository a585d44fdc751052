import { router } from 'expo-router';
import { Pressable } from 'react-native';
import { createKeyHandler } from './key-handler';
import styles from './styles';

/**
 * A pressable with pressed and hover feedback. With `href` it calls `navigate(href)`, and is an
 * anchor element on the web. `onPress` is called with no arguments.
 */
export default function Touchable({
  href,
  navigate = router.push,
  role = href ? 'link' : 'button',
  onPress,
  disabled,
  style,
  ...rest
}) {
  function handlePress(event) {
    onPress?.();
    const opensNewTab = event?.metaKey || event?.ctrlKey || event?.shiftKey;
    if (!href || opensNewTab) return;
    event?.preventDefault?.();
    navigate(href);
  }

  return (
    <Pressable
      role={role}
      href={href}
      disabled={disabled}
      onPress={handlePress}
      onKeyDown={createKeyHandler({ role, disabled, onPress: handlePress })}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}
