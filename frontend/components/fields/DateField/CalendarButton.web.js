import { useRef } from 'react';
import { IconButton } from '@/components/ui';

// The browser anchors its date picker to this hidden input.
const ANCHOR_STYLE = {
  position: 'absolute',
  left: 0,
  bottom: 0,
  width: 0,
  height: 0,
  visibility: 'hidden',
};

export default function CalendarButton({ value, onChange, label }) {
  const input = useRef(null);
  return (
    <>
      <input
        ref={input}
        type="date"
        style={ANCHOR_STYLE}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
      />
      <IconButton
        variant="bare"
        icon="calendar-outline"
        tone="secondary"
        label={label}
        onPress={() => input.current.showPicker()}
      />
    </>
  );
}
