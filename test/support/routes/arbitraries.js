// fast-check arbitraries that change a few fields of a valid example. Wholly random requests would
// almost all stop at validation, and never reach a handler.
import fc from 'fast-check';
import {
  BLANKS,
  DATES,
  FORMATTED_VALUES,
  HEADERS,
  NUMBERS,
  RAW_BODIES,
  STRUCTURES,
  TEXTS,
} from './odd-values.js';
import { replaceField } from './references.js';

const MAX_CHANGED_FIELDS = 4;

/** Returns the pools that fields draw from. Texts come first, since a text field accepts most pools. */
export const buildValuePools = ({ ids, enumValues }) => [
  TEXTS,
  NUMBERS,
  DATES,
  [...ids, ...ids.map((id) => id.toUpperCase())],
  ids.map((id) => [id, id]),
  enumValues,
  FORMATTED_VALUES,
  STRUCTURES,
];

const listSchemaFields = (route) =>
  ['query', 'body'].flatMap((part) =>
    Object.entries(route[part]?.shape ?? {}).map(([name, schema]) => ({ part, name, schema })),
  );

function listAcceptedValues(schema, pools) {
  const isAccepted = (value) => schema.safeParse(value).success;
  const pool = pools.find((values) => values.some(isAccepted)) ?? [];
  return [...pool, ...BLANKS].filter(isAccepted);
}

/** `changes` is a list of arbitraries of `[field, value]`. */
function generateChangedRequests(example, changes) {
  if (changes.length === 0) return fc.constant(example);
  return fc
    .array(fc.oneof(...changes), { minLength: 1, maxLength: MAX_CHANGED_FIELDS })
    .map((entries) =>
      entries.reduce((request, [field, value]) => replaceField(request, field, value), example),
    );
}

/** Generates requests whose changed fields each pass their own schema. */
export function generateBoundaryRequests(example, pools) {
  const changes = listSchemaFields(example.route).flatMap((field) => {
    const values = listAcceptedValues(field.schema, pools);
    return values.length > 0 ? fc.constantFrom(...values).map((value) => [field, value]) : [];
  });
  return generateChangedRequests(example, changes);
}

/** Generates requests with any value in any field, or with malformed headers, body or file. */
export function generateMalformedRequests(example, pools) {
  const values = fc.oneof(
    ...[...pools, BLANKS].map((pool) => fc.constantFrom(...pool)),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const pathValues = values.filter((value) => typeof value === 'string');
  const changedRequests = generateChangedRequests(example, [
    ...listSchemaFields(example.route).map((field) => values.map((value) => [field, value])),
    ...Object.keys(example.params ?? {}).map((name) =>
      pathValues.map((value) => [{ part: 'params', name }, value]),
    ),
  ]);
  const rawRequests = fc
    .record({
      headers: fc.constantFrom(...HEADERS),
      body: fc.constantFrom(example.body, ...RAW_BODIES),
    })
    .map((parts) => ({ ...example, file: undefined, ...parts }));
  return fc.oneof(
    { weight: 3, arbitrary: example.file ? generateDamagedUploads(example) : changedRequests },
    { weight: 1, arbitrary: rawRequests },
  );
}

const generateDamagedUploads = (example) =>
  fc.tuple(fc.nat(example.file.length), fc.uint8Array()).map(([length, suffix]) => ({
    ...example,
    file: Buffer.concat([example.file.subarray(0, length), suffix]),
  }));
