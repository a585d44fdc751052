import * as z from 'zod';
import { findState } from '../states.js';
import { cents, id, line, oneOf, wholeNumber } from './fields.js';

export const PROPERTY_TYPES = ['single', 'multi'];
export const UNIT_STATUSES = ['vacant', 'listed', 'occupied'];

/** The zone's usual spelling, or null. Bare offsets are refused: they know no daylight saving. */
function knownTimeZone(name) {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions();
    return /^(UTC|(?!SystemV)[A-Z]\w+\/.+)$/.test(timeZone) ? timeZone : null;
  } catch {
    return null;
  }
}

export const propertyInput = z.object({
  name: line('Give the property a name.'),
  street: line('Enter the street address.'),
  city: line('Enter the city.'),
  state: line('Choose a state.')
    .overwrite((value) => findState(value)?.code ?? value)
    .refine(findState, 'Choose a US state.'),
  zip: line('Enter the ZIP code.')
    .overwrite((value) => value.replace(/^(\d{5})[ -]*(\d{4})$/, '$1-$2'))
    .regex(/^\d{5}(-\d{4})?$/, 'A ZIP code has five digits, or five plus four.'),
  type: oneOf(PROPERTY_TYPES),
  timeZone: line('Choose a time zone.')
    .overwrite((value) => knownTimeZone(value) ?? value)
    .refine(knownTimeZone, 'Choose a time zone, such as America/Chicago.')
    .optional(),
});

export const propertyChange = propertyInput.partial();

const BATHS = 'Enter baths from 0 to 50, such as 1 or 1.5.';

export const unitInput = z.object({
  propertyId: id('Choose a property.'),
  label: line('Give the unit a label, such as 2B.', 60),
  beds: wholeNumber(0, 50),
  baths: z.number(BATHS).min(0, BATHS).max(50, BATHS).multipleOf(0.25, BATHS),
  rentCents: cents(0),
  depositCents: cents(0),
});

export const unitChange = unitInput.omit({ propertyId: true }).partial();
