import { userInfo } from 'node:os';
import pg from 'pg';
import { createQueries } from './queries.js';

const { builtins, getTypeParser } = pg.types;
const parseInstant = getTypeParser(builtins.TIMESTAMPTZ);

const PARSERS = {
  [builtins.DATE]: (text) => text,
  [builtins.INT8]: Number,
  [builtins.NUMERIC]: Number,
  [builtins.TIMESTAMPTZ]: (text) => parseInstant(text).toISOString(),
};

const SESSION_PARAMETERS = [
  // Compiling a query costs more than any of ours takes to run.
  'jit=off',
  'datestyle=ISO',
  // A frozen or disconnected server would otherwise hold its landlord lock against all others.
  'idle_in_transaction_session_timeout=60s',
];

// As in psql, an address that names no user means the system's user.
pg.defaults.user ??= userInfo().username;

export function openPool(url, options) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 15_000,
    // Without TCP keepalive, a query on a silently dropped connection would wait forever.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...options,
  });
  // A cut connection fails the query that is using it, which is where it gets reported.
  // Without these listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function openDatabase(url, { connections = 10 } = {}) {
  const pool = openPool(url, {
    max: connections,
    options: SESSION_PARAMETERS.map((parameter) => `-c ${parameter}`).join(' '),
    types: { getTypeParser: (oid, format) => PARSERS[oid] ?? getTypeParser(oid, format) },
  });
  return {
    url,
    pool,
    ...createQueries(pool),
    transaction: (work) => inTransaction(pool, 'begin', work),
    /** Several reads that must agree with each other. */
    snapshot: (work) =>
      inTransaction(pool, 'begin isolation level repeatable read read only', work),
    close: () => pool.end(),
  };
}

async function inTransaction(pool, begin, work) {
  const client = await pool.connect();
  let broken;
  try {
    await client.query(begin);
    const result = await work(createQueries(client));
    const { command } = await client.query('commit');
    // If `work` caught a failed statement's error, COMMIT rolls back without raising one.
    if (command !== 'COMMIT') throw new Error('The transaction was aborted before COMMIT');
    return result;
  } catch (error) {
    await client.query('rollback').catch((rollbackError) => (broken = rollbackError));
    throw error;
  } finally {
    client.release(broken);
  }
}
