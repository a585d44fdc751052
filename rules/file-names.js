const MAX_PART_LENGTH = 60;

const toSlug = (text) =>
  String(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_PART_LENGTH)
    .replace(/^-|-$/g, '');

/** Joins the truthy `parts` into an ASCII file name that is safe in a path and in an HTTP header. */
export const buildFileName = (parts, extension) =>
  `${parts.filter(Boolean).map(toSlug).filter(Boolean).join('_')}.${extension}`;
