import { lockTenantLandlords } from '../../db/locks.js';
import { sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { disableAutopays } from './autopay.js';

/** Deletes a tenant's saved method, and turns off any autopay that uses it. */
export async function removeMethod(ctx, id) {
  const { db, user } = ctx;
  await lockTenantLandlords(db, user.id);
  const method = await db.first(sql`
    delete from payment_methods where id = ${id} and user_id = ${user.id} returning ref`);
  const { ref } = found(method, 'payment method');
  await disableAutopays(ctx, { tenantId: user.id, paymentMethodRef: ref });
}
