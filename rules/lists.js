/** Rows by a key, in their given order. Node 20 and Hermes have no `Map.groupBy`. */
export function groupBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

export const splitIntoBatches = (items, batchSize) =>
  Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );

export const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));

/** Orders names as people do: unit 2 before unit 10, whatever the case. */
export const compareNames = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare;
