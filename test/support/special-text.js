import { DANA, SAM, rentedUnit } from './rentals.js';
import { addExpense } from './reports.js';
import { createOrder } from './work-orders.js';

export const SPECIAL_NAME = "José O'Brien <b> 👩‍🔧";
/** The second line has the syntax of HTML entities, i18next and `String.replace`. */
export const SPECIAL_LINES = 'Sink "leaks", <i>again</i> 💧\n&amp; {{count}} $t(save) $&';

/** Returns an overdue rental in which every name is `SPECIAL_NAME` and every note `SPECIAL_LINES`. */
export async function createRentalWithSpecialText(server) {
  const name = SPECIAL_NAME;
  const rental = await rentedUnit(
    server,
    { tenants: [{ ...SAM, name }], terms: SPECIAL_LINES },
    { owner: { ...DANA, name }, property: { name } },
  );
  const { landlord, tenant, property, unit, lease } = rental;
  await server.travelTo('2027-03-10');
  await addExpense(landlord, { propertyId: property.id, note: SPECIAL_LINES });
  await tenant.post(`/leases/${lease.id}/messages`, { body: SPECIAL_LINES });
  return { ...rental, order: await createOrder(tenant, unit, { description: SPECIAL_LINES }) };
}
