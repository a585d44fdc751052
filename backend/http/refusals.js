import { problemsByField } from '@gablebook/rules/inputs/fields.js';

/** An answer other than success, worded for the person who asked. */
export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(message);
    Object.assign(this, { status, code, fields, keepsWrites: false });
  }

  /** A refusal undoes the request's writes. This one keeps them, such as a counted wrong try. */
  keepingWrites() {
    this.keepsWrites = true;
    return this;
  }

  get body() {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

export const invalid = (fields) => new Refusal(400, 'invalid', Object.values(fields)[0], fields);
export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to continue.');
export const wrongRole = (role) => new Refusal(403, 'wrong_role', `Only a ${role} can do this.`);
export const notFound = (what) => new Refusal(404, 'not_found', `That ${what} was not found.`);

/** A rule says no. With `field`, a form shows the message beside that field. */
export const refused = (code, message, field) =>
  new Refusal(409, code, message, field && { [field]: message });

/** Someone else's row is not selected, so it is refused exactly as a missing one is. */
export function found(row, what) {
  if (!row) throw notFound(what);
  return row;
}

/** Checks a value against an input schema, such as a stored row with an edit laid over it. */
export function checked(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const { '': whole, ...fields } = problemsByField(error.issues);
  throw whole ? new Refusal(400, 'invalid', 'Send a JSON object.') : invalid(fields);
}
