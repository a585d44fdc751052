import { useAnimatedOffset } from './animated-offset';

const INITIAL_OFFSET = 40;
const MIN_DRAG_DISTANCE = 8;
const DISMISS_THRESHOLD = 90;
const DURATION_MS = 160;

/** `start` slides a sheet up, and a `DragArea` with `dragProps` pulls it down to close. */
export function useSlide({ enabled, onClose }) {
  const { style, setOffset, animateOffset } = useAnimatedOffset(enabled ? INITIAL_OFFSET : 0);
  const start = () => animateOffset(0, DURATION_MS);

  const dragProps = {
    enabled,
    minDistance: MIN_DRAG_DISTANCE,
    onMove: ({ translationY }) => setOffset(Math.max(0, translationY)),
    onEnd: ({ translationY }) => (translationY > DISMISS_THRESHOLD ? onClose() : start()),
  };
  return { start, dragProps, style };
}
