/**
 * What every action takes first. The clock is read once, so one request or job sees one instant.
 * A request adds `user`.
 */
export const contextOf = ({ database, clock, providers, settings, log }) => ({
  db: database,
  now: clock.now(),
  providers,
  settings,
  log,
});

export const inTransaction = (ctx, work) => ctx.db.transaction((db) => work({ ...ctx, db }));
