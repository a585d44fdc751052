import { useRef } from 'react';
import { View } from 'react-native';

const DRAGGABLE_STYLE = { touchAction: 'none', userSelect: 'none' };

/** No drag begins on a button here, so `minDistance` is not needed. */
export default function DragArea({
  enabled = true,
  minDistance,
  onBegin,
  onMove,
  onEnd,
  style,
  ...viewProps
}) {
  const dragRef = useRef(null);
  const isDragPointer = (event) => event.pointerId === dragRef.current?.pointerId;

  function getPoint({ clientX, clientY, currentTarget }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top, translationY: clientY - dragRef.current.startY };
  }

  function handlePointerDown(event) {
    if (!enabled || dragRef.current || event.button !== 0 || event.target.closest('button')) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    dragRef.current = { pointerId: event.pointerId, startY: event.clientY };
    onBegin?.(getPoint(event));
  }

  function handlePointerEnd(event) {
    if (!isDragPointer(event)) return;
    onEnd(getPoint(event));
    dragRef.current = null;
  }

  return (
    <View
      {...viewProps}
      style={[style, enabled && DRAGGABLE_STYLE]}
      onPointerDown={handlePointerDown}
      onPointerMove={(event) => isDragPointer(event) && onMove(getPoint(event))}
      onPointerUp={handlePointerEnd}
      onPointerCancel={handlePointerEnd}
    />
  );
}
