/** `Alder Court · 2B`, or the property alone where there is no unit. */
export const placeName = ({ propertyName, unitLabel }) =>
  [propertyName, unitLabel].filter(Boolean).join(' · ');

const LONG_NAME_LENGTH = 28;

/** Like `placeName`, for text with a line limit. The unit precedes a property name that could hide it. */
export const formatClampedPlace = ({ propertyName, unitLabel }) =>
  unitLabel && propertyName.length > LONG_NAME_LENGTH
    ? `${unitLabel} · ${propertyName}`
    : placeName({ propertyName, unitLabel });

export const addressLine = ({ street, city, state, zip }) => `${street}, ${city}, ${state} ${zip}`;

/** Returns `412 Alder Court · 2B`, for applicants, who do not know the property by its name. */
export const formatUnitAddress = ({ street, unitLabel }) => `${street} · ${unitLabel}`;
