// The kinds of field that inputs are made of. The app's forms and the server share them.
import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { MAX_CENTS, formatMoney } from '../money.js';
import { removeInvisibleCharacters } from '../pasted-text.js';

export const id = (missing = 'Choose one.') => z.guid(missing).toLowerCase();

export const flag = () => z.boolean('Choose yes or no.');

export const oneOf = (values, missing = `Choose one of: ${values.join(', ')}.`) =>
  z.enum(values, missing);

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const storable = (value) =>
  value.replace(/[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g, (found) =>
    found.length === 2 ? found : '',
  );

/** A value over `max` skips all later checks, whose patterns may take quadratic time. */
const createTextField = (missing, max, normalizeText) =>
  z
    .string(missing)
    .overwrite((value) => normalizeText(storable(value)).trim())
    .max(max, { error: `Use at most ${max.toLocaleString('en-US')} characters.`, abort: true });

/** One line, which may be empty. Runs of white space become one space. */
export const anyLine = (max = LIMITS.nameLength, missing = 'Enter text.') =>
  createTextField(missing, max, (value) => value.replace(/\s+/g, ' '));

/** Text with line breaks, which may be empty. */
export const anyText = (max = LIMITS.noteLength, missing = 'Enter text.') =>
  createTextField(missing, max, (value) => value.replace(/\r\n?/g, '\n'));

export const line = (missing, max) => anyLine(max, missing).min(1, missing);
export const text = (missing, max) => anyText(max, missing).min(1, missing);

/** May be left out, null or blank. Blank becomes null, which clears the field in an edit. */
export const optional = (field) =>
  z
    .preprocess(
      (value) => (typeof value === 'string' && !value.trim() ? null : value),
      field.nullable(),
    )
    .optional();

/** Returns the address in `Dana <dana@example.com>` or `mailto:dana@example.com`, or else `value`. */
function extractAddress(value) {
  const visibleText = removeInvisibleCharacters(value).trim();
  const address = /^[^<>@]*<([^<>]*)>$/.exec(visibleText)?.[1] ?? visibleText;
  return address.replace(/^mailto:/i, '');
}

export const email = () =>
  z
    .string('Enter an e-mail address.')
    .overwrite(extractAddress)
    .trim()
    .toLowerCase()
    .max(254, { error: 'That e-mail address is too long.', abort: true })
    .check(z.email('Enter an e-mail address, such as dana@example.com.'));

export function wholeNumber(min, max) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export const cents = (min = 1) =>
  z
    .int({
      error: ({ input }) =>
        (input ?? '') === '' ? 'Enter an amount.' : 'Give the amount in whole cents.',
    })
    .min(min, `The amount must be at least ${formatMoney(min)}.`)
    .max(MAX_CENTS, `The amount can be at most ${formatMoney(MAX_CENTS)}.`);

export const date = () =>
  z.iso
    .date({
      error: ({ input }) => (input ? 'Give a real date, as YYYY-MM-DD.' : 'Enter a date.'),
      abort: true,
    })
    .refine((value) => value >= LIMITS.firstDate && value <= LIMITS.lastDate, {
      error: `Use a year from ${LIMITS.firstDate.slice(0, 4)} to ${LIMITS.lastDate.slice(0, 4)}.`,
      abort: true,
    });

/** Returns the code in `value`, which may be a whole invite link, without spaces and punctuation. */
const extractCode = (value) =>
  removeInvisibleCharacters(value.slice(value.lastIndexOf('/') + 1)).replace(
    /[\s.\-\u2010-\u2015]/g,
    '',
  );

/** A code from an e-mail, however it was pasted. */
export const pastedCode = (pattern, message) =>
  z.string(message).overwrite(extractCode).toUpperCase().regex(pattern, message);

export const photoIds = (max) =>
  z
    .array(id(), 'Give a list of photos.')
    .max(max, `Add at most ${max} photos.`)
    .overwrite((ids) => [...new Set(ids)]);

/** The first problem of each field, keyed by its path: `{'tenants.0.email': '…'}`. */
export function problemsByField(issues) {
  const problems = {};
  for (const { path, message } of issues) problems[path.join('.')] ??= message;
  return problems;
}
