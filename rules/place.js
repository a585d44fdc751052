/** `Alder Court · 2B`, or the property alone where there is no unit. */
export const placeName = ({ propertyName, unitLabel }) =>
  [propertyName, unitLabel].filter(Boolean).join(' · ');

export const addressLine = ({ street, city, state, zip }) => `${street}, ${city}, ${state} ${zip}`;
