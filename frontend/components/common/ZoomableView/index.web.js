import { useState } from 'react';
import { flushSync } from 'react-dom';

const DOUBLE_CLICK_SCALE = 2.5;
const VIEWPORT_STYLE = { flex: '1 1 0', minHeight: 0, position: 'relative', overflow: 'auto' };
const CONTENT_STYLE = { position: 'absolute', display: 'flex', userSelect: 'none' };

/** A double click zooms `children`, which then scroll. A pinch is the browser's own zoom. */
export default function ZoomableView({ children }) {
  const [scale, setScale] = useState(1);

  function handleDoubleClick({ clientX, clientY, currentTarget: viewport }) {
    const nextScale = scale > 1 ? 1 : DOUBLE_CLICK_SCALE;
    // The content must have its new size before the clicked point can be scrolled back in place.
    flushSync(() => setScale(nextScale));
    const { left, top } = viewport.getBoundingClientRect();
    viewport.scrollTo((clientX - left) * (nextScale - 1), (clientY - top) * (nextScale - 1));
  }

  const size = `${scale * 100}%`;
  return (
    <div style={VIEWPORT_STYLE} onDoubleClick={handleDoubleClick}>
      <div style={{ ...CONTENT_STYLE, width: size, height: size }}>{children}</div>
    </div>
  );
}
