// A reference is a request field that names a record: `{part: 'body', name: 'leaseId'}`.
import { randomUUID } from 'node:crypto';

const REFERENCE_NAME = /^(id|code)$|(Ids?|Ref)$/;
const UNKNOWN_INVITE_CODE = '00000000';

/** Returns the references among the fields of `{params, query, body}`. */
export const listReferences = (request) =>
  ['params', 'query', 'body'].flatMap((part) =>
    Object.keys(request[part] ?? {})
      .filter((name) => REFERENCE_NAME.test(name))
      .map((name) => ({ part, name })),
  );

/** Returns a copy of `request` in which one field is `value`. */
export const replaceField = (request, { part, name }, value) => ({
  ...request,
  [part]: { ...request[part], [name]: value },
});

/** Returns a copy of `request` in which `reference` names a record that does not exist. */
export function replaceWithUnknown(request, reference) {
  const { part, name } = reference;
  const value = name === 'code' ? UNKNOWN_INVITE_CODE : randomUUID();
  return replaceField(request, reference, Array.isArray(request[part][name]) ? [value] : value);
}
