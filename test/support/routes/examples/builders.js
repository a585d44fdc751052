/** Returns an example whose path has the record's `id`. */
export const targetRecord = (id, body) => ({ params: { id }, body });

/** Returns an unfiltered example, and one for each entry of `filters`. */
export const filterByEach = (filters) => [
  {},
  ...Object.entries(filters).map(([name, value]) => ({ query: { [name]: value } })),
];

export const sendAsLandlord = (example) => ({ ...example, sentBy: ['landlord'] });
export const sendAsTenant = (example) => ({ ...example, sentBy: ['tenant'] });
