const isEqual = (a, b) => JSON.stringify(a) === JSON.stringify(b);

export const pickFields = (values, fieldNames) =>
  Object.fromEntries(fieldNames.map((name) => [name, values[name]]));

export const getChangedFields = (values, initialValues) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isEqual(value, initialValues[name])),
  );

/** True if a field of `changes` now has a saved value that is neither its base value nor the change. */
export const hasConflict = ({ changes, baseValues }, savedValues) =>
  Object.keys(getChangedFields(changes, savedValues)).some(
    (name) => !isEqual(baseValues[name], savedValues[name]),
  );
