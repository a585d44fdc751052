import { useEffect, useRef } from 'react';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

export default function ViewerFrame({ url, title, message }) {
  const frameRef = useRef(null);
  useEffect(() => {
    function handleReady({ source }) {
      if (source === frameRef.current.contentWindow) source.postMessage(message, location.origin);
    }
    window.addEventListener('message', handleReady);
    return () => window.removeEventListener('message', handleReady);
  }, [message]);
  return <iframe ref={frameRef} src={url} title={title} style={FRAME_STYLE} />;
}
