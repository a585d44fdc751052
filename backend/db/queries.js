import { empty, identifier, join, snakeCase, sql } from './sql.js';

const camelCase = (name) => name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

function zip(keys, values) {
  const row = {};
  for (let index = 0; index < keys.length; index += 1) row[keys[index]] = values[index];
  return row;
}

function toObjects({ fields, rows }) {
  const keys = fields.map((field) => camelCase(field.name));
  return rows.map((values) => zip(keys, values));
}

function asColumnJson(rows, fields) {
  const columns = fields.map(snakeCase);
  return JSON.stringify(
    rows.map((row) =>
      zip(
        columns,
        fields.map((field) => row[field]),
      ),
    ),
  );
}

const givenEntries = (row) => Object.entries(row).filter(([, value]) => value !== undefined);

/** Returns the `ctx.db` methods for `connection`, a pool or a client. Rows have camelCase keys. */
export function createQueries(connection) {
  const send = ({ name, text, values }) =>
    connection.query({ name, text, values, rowMode: 'array' });
  const all = async (query) => toObjects(await send(query));
  const first = async (query) => (await all(query))[0] ?? null;
  /** Returns the number of affected rows. */
  const run = async (query) => (await send(query)).rowCount;

  function insert(table, row) {
    const entries = givenEntries(row);
    return first(sql`
      insert into ${identifier(table)} (${join(entries.map(([field]) => identifier(field)))})
      values (${join(entries.map(([, value]) => value))})
      returning *`);
  }

  async function update(table, id, changes) {
    const sets = givenEntries(changes).map(
      ([field, value]) => sql`${identifier(field)} = ${value}`,
    );
    if (sets.length === 0) return;
    await run(sql`update ${identifier(table)} set ${join(sets)} where id = ${id}`);
  }

  /** Writes any number of rows in one statement. The first row names the columns. */
  async function insertMany(table, rows, onConflict = empty) {
    if (rows.length === 0) return;
    const fields = Object.keys(rows[0]);
    const columns = join(fields.map(identifier));
    await run(sql`
      insert into ${identifier(table)} (${columns})
      select ${columns}
      from json_populate_recordset(null::${identifier(table)}, ${asColumnJson(rows, fields)})
      ${onConflict}`);
  }

  /** Like `insertMany`, but a row whose id exists replaces it. */
  async function saveMany(table, rows) {
    if (rows.length === 0) return;
    const sets = Object.keys(rows[0]).map(
      (field) => sql`${identifier(field)} = excluded.${identifier(field)}`,
    );
    await insertMany(table, rows, sql`on conflict (id) do update set ${join(sets)}`);
  }

  /** Inside a transaction: undoes what `work` wrote if it throws, and keeps the rest usable. */
  async function attempt(work) {
    await connection.query('savepoint attempt');
    try {
      const result = await work();
      await connection.query('release savepoint attempt');
      return result;
    } catch (error) {
      await connection.query('rollback to savepoint attempt; release savepoint attempt');
      throw error;
    }
  }

  return { all, first, run, insert, update, insertMany, saveMany, attempt };
}
