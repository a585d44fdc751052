import { sql } from '../../backend/db/sql.js';

/**
 * Where the stand-ins keep their state: in the database, so that it outlives a restart and is
 * shared by every server. It holds named values, and lists of records.
 */
export async function openStore(db) {
  await db.pool.query(`
    select pg_advisory_xact_lock(hashtext('gablebook stand-ins'));
    create schema if not exists dev;
    create table if not exists dev.settings (name text primary key, value jsonb not null);
    create table if not exists dev.records (
      seq bigint generated always as identity primary key,
      list text not null,
      key text,
      record jsonb not null,
      unique (list, key)
    )`);

  const recordsOf = async (query) => (await db.all(query)).map(({ record }) => record);
  return {
    get: async (name) =>
      (await db.first(sql`select value from dev.settings where name = ${name}`))?.value,
    set: (name, value) =>
      db.run(sql`
        insert into dev.settings values (${name}, ${JSON.stringify(value)})
        on conflict (name) do update set value = excluded.value`),
    /** Answers 0 if the list already has a record with that key. */
    add: (list, record, key = null) =>
      db.run(sql`
        insert into dev.records (list, key, record) values (${list}, ${key}, ${JSON.stringify(record)})
        on conflict do nothing`),
    /** The records that hold the fields of `like`, newest first. */
    list: (list, like = {}) =>
      recordsOf(sql`
        select record from dev.records
        where list = ${list} and record @> ${JSON.stringify(like)} order by seq desc`),
    remove: (list, like = {}) =>
      db.run(
        sql`delete from dev.records where list = ${list} and record @> ${JSON.stringify(like)}`,
      ),
  };
}
