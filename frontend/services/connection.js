import NetInfo from '@react-native-community/netinfo';

// The reachability probe would call a third-party server, so only `isConnected` is read.
NetInfo.configure({ reachabilityShouldRun: () => false });

let isConnected = true;
const listeners = new Set();

NetInfo.addEventListener((state) => {
  const wasConnected = isConnected;
  isConnected = state.isConnected !== false;
  if (isConnected !== wasConnected) listeners.forEach((listener) => listener(isConnected));
});

export const isOnline = () => isConnected;

/** Calls `listener(isOnline)` on each change. Returns the unsubscribe function. */
export function subscribeToConnection(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
