/** `Alder Court · 2B`, or the property alone where there is no unit. */
export const placeName = ({ propertyName, unitLabel }) =>
  [propertyName, unitLabel].filter(Boolean).join(' · ');

const MAX_NAME_LENGTH = 24;
const ABBREVIATED_PART_LENGTH = 10;

/** Keeps both ends, because properties often differ only in the last word. */
function abbreviateName(name) {
  const characters = [...name];
  if (characters.length <= MAX_NAME_LENGTH) return name;
  return [characters.slice(0, ABBREVIATED_PART_LENGTH), characters.slice(-ABBREVIATED_PART_LENGTH)]
    .map((part) => part.join('').trim())
    .join('…');
}

/** Like `placeName`, for text with a line limit, where a long property name would hide the unit. */
export const formatShortPlace = ({ propertyName, unitLabel }) =>
  placeName({ propertyName: unitLabel ? abbreviateName(propertyName) : propertyName, unitLabel });

export const addressLine = ({ street, city, state, zip }) => `${street}, ${city}, ${state} ${zip}`;

/** Returns `412 Alder Court · 2B`, for applicants, who do not know the property by its name. */
export const formatUnitAddress = ({ street, unitLabel }) => `${street} · ${unitLabel}`;
