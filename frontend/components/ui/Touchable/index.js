import { router } from 'expo-router';
import { Pressable } from 'react-native';
import styles from './styles';

// react-native-web presses only buttons with the Space key.
const SPACE_KEY_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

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

  function handleKeyDown(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!disabled && !event.repeat) handlePress(event);
  }

  return (
    <Pressable
      role={role}
      href={href}
      disabled={disabled}
      onPress={handlePress}
      onKeyDown={SPACE_KEY_ROLES.includes(role) ? handleKeyDown : undefined}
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
