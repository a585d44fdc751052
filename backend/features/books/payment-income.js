import { sql } from '../../db/sql.js';

/** Books payments' income. An entry that is already there stays as it is. */
export const bookPaymentIncome = ({ db, now }, entries) =>
  db.insertMany(
    'transactions',
    entries.map((entry) => ({ ...entry, type: 'income', createdAt: now })),
    sql`on conflict do nothing`,
  );

/** Takes payments that were entered by mistake out of the books, as if they had never been. */
export async function unbookPayments({ db }, paymentIds) {
  if (paymentIds.length === 0) return;
  await db.run(sql`delete from transactions where payment_id = any(${paymentIds})`);
}
