import { createSlice } from '@reduxjs/toolkit';

// The token is held in memory only. After an offline start `user` is set and `token` is null,
// which is enough to read the offline cache.
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, user: null, token: null },
  reducers: {
    sessionOpened: (state, { payload }) => ({
      isRestored: true,
      user: payload.user,
      token: payload.token ?? null,
    }),
    sessionClosed: () => ({ isRestored: true, user: null, token: null }),
  },
});

export const { sessionOpened, sessionClosed } = sessionSlice.actions;
