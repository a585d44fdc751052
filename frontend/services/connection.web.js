// In Chromium, NetInfo subscribes only to `navigator.connection` and misses these two events.
const EVENT_NAMES = ['online', 'offline'];

export const isOnline = () => navigator.onLine;

export function subscribeToConnection(listener) {
  const handleChange = () => listener(isOnline());
  EVENT_NAMES.forEach((name) => window.addEventListener(name, handleChange));
  return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, handleChange));
}
