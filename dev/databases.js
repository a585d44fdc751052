import pg from 'pg';
import { openPool } from '../backend/db/database.js';

export const databaseUrl = process.env.DATABASE_URL || 'postgres://localhost/gablebook_dev';

const NO_SUCH_DATABASE = '3D000';
const CREATED_MEANWHILE = ['42P04', '23505'];

/** The address of another database on the same PostgreSQL server. */
export function siblingUrl(name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function withConnection(url, work) {
  const pool = openPool(url, { max: 1, idleTimeoutMillis: 0 });
  try {
    return await work(pool);
  } finally {
    await pool.end();
  }
}

/** For statements that can't run inside the database that they are about. */
export const administer = (work) => withConnection(siblingUrl('postgres'), work);

export async function createIfMissing(url) {
  try {
    await withConnection(url, (connection) => connection.query('select'));
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
    await administer((admin) => admin.query(`create database ${name}`)).catch((refusal) => {
      if (!CREATED_MEANWHILE.includes(refusal.code)) throw refusal;
    });
  }
}

export const dropDatabase = (name) =>
  administer((admin) =>
    admin.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
