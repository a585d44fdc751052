// react-native-web presses only buttons with the Space key, and ignores the arrow keys.
const SPACE_KEY_ROLES = ['checkbox', 'radio', 'switch', 'tab'];
const GROUP_SELECTOR = '[role=radiogroup], [role=tablist]';
const OFFSETS_BY_KEY = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Moves only the focus, because selecting an option may close its sheet or send a request. */
function focusAdjacentOption(event, role) {
  const group = event.currentTarget.closest(GROUP_SELECTOR);
  if (!group || event.altKey || event.metaKey) return;
  event.preventDefault();
  const options = [...group.querySelectorAll(`[role=${role}]:not([aria-disabled=true])`)];
  const index = options.indexOf(event.currentTarget) + OFFSETS_BY_KEY[event.key];
  options.at(index % options.length).focus();
}

/** Returns the `onKeyDown` handler for a control with `role`, if it needs one. */
export function createKeyHandler({ role, disabled, onPress }) {
  if (!SPACE_KEY_ROLES.includes(role)) return undefined;
  return (event) => {
    if (event.key in OFFSETS_BY_KEY) focusAdjacentOption(event, role);
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!disabled && !event.repeat) onPress(event);
  };
}
