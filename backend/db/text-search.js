import { sql } from './sql.js';

/** Returns the whitespace-separated terms of `search`, which may be null. */
export const splitSearchTerms = (search) => search?.normalize().match(/\S+/g) ?? [];

/** Returns a LIKE pattern for a `fold_text` column that contains `term`. Wildcards in `term` are escaped. */
export const toContainsPattern = (term) =>
  sql`('%' || regexp_replace(fold_text(${term}), '[\\\\%_]', '\\\\\\&', 'g') || '%')`;
