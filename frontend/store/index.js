import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { subscribeToConnection } from '@/services/connection';
import { api } from './api';
import { flushPendingSignOut } from './session';
import { sessionSlice } from './session-slice';
import { uploadsSlice } from './uploads';

/** Middleware that clears the query cache, so one user's data is never shown to the next. */
const resetCacheOnUserChange = (store) => (next) => (action) => {
  const previousUserId = store.getState().session.user?.id;
  const result = next(action);
  if (previousUserId && previousUserId !== store.getState().session.user?.id) {
    store.dispatch(api.util.resetApiState());
  }
  return result;
};

export const createStore = () =>
  configureStore({
    reducer: combineSlices(sessionSlice, uploadsSlice, api),
    // Both checks traverse the whole state on every action, which is slow with a large report.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).concat(
        api.middleware,
        resetCacheOnUserChange,
      ),
    // By default a response is not rendered until the next animation frame.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

/** RTK Query listens only to `window` by default. Returns the unsubscribe function. */
export const subscribeToDeviceEvents = (store) =>
  setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      dispatch(state === 'active' ? onFocus() : onFocusLost()),
    );
    const unsubscribeFromConnection = subscribeToConnection((isOnline) => {
      dispatch(isOnline ? onOnline() : onOffline());
      if (isOnline) flushPendingSignOut();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnection();
    };
  });
