/** `Alder Court · 2B`, or the property alone where there is no unit. */
export const placeName = ({ propertyName, unitLabel }) =>
  [propertyName, unitLabel].filter(Boolean).join(' · ');

export const addressLine = ({ street, city, state, zip }) => `${street}, ${city}, ${state} ${zip}`;

/** Returns `412 Alder Court · 2B`, for applicants, who do not know the property by its name. */
export const formatUnitAddress = ({ street, unitLabel }) => `${street} · ${unitLabel}`;
