const isEqual = (a, b) => JSON.stringify(a) === JSON.stringify(b);

export const pickFields = (values, fieldNames) =>
  Object.fromEntries(fieldNames.map((name) => [name, values[name]]));

export const getChangedFields = (values, initialValues) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isEqual(value, initialValues[name])),
  );

/** Returns the `changes` whose field has since been saved with a third value: neither base nor change. */
export function findConflicts({ changes, baseValues }, savedValues) {
  const conflictingNames = Object.keys(getChangedFields(changes, savedValues)).filter(
    (name) => !isEqual(baseValues[name], savedValues[name]),
  );
  return {
    changes: pickFields(changes, conflictingNames),
    baseValues: pickFields(baseValues, conflictingNames),
  };
}
