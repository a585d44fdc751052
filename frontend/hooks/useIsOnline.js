import { useSyncExternalStore } from 'react';
import { isOnline, subscribeToConnection } from '@/services/connection';

export const useIsOnline = () => useSyncExternalStore(subscribeToConnection, isOnline);
