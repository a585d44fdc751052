/** A clock that can be moved. It ticks on from there, the same on every server of the database. */
export async function movableClock(store) {
  let offset = 0;
  let moves = 0;
  const clock = {
    now: () => new Date(Date.now() + offset),
    /** Learns of a move that another server made. */
    async sync() {
      const movesBefore = moves;
      const stored = (await store.get('clockOffset')) ?? 0;
      if (moves === movesBefore) offset = stored;
    },
    async set(instant) {
      const moved = new Date(instant) - Date.now();
      await store.set('clockOffset', moved);
      offset = moved;
      moves += 1;
    },
  };
  await clock.sync();
  return clock;
}
