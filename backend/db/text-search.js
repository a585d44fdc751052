/** Returns the whitespace-separated terms of `search`, which may be null. */
export const splitSearchTerms = (search) => search?.match(/\S+/g) ?? [];

/**
 * Returns an ILIKE pattern that matches text containing `term`. An apostrophe becomes a wildcard,
 * because iOS keyboards type a curly one and other keyboards a straight one.
 */
export const toContainsPattern = (term) =>
  `%${term.replace(/[\\%_]/g, '\\$&').replace(/['’]/g, '_')}%`;
