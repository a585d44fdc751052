export const METHOD_ICONS = { ach: 'business-outline', card: 'card-outline' };

/** Until the user picks a method, the most recently added one is selected. */
export const findSelectedMethod = (methods, selectedRef) =>
  methods.find(({ ref }) => ref === selectedRef) ?? methods[0];
