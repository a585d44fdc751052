import { sql } from '../../db/sql.js';

/** Returns the condition that the `message_recipients` row aliased `r` is the signed-in user's. */
export const isOwnRecipientRow = ({ user }) => sql`
  r.recipient_id = any(array(select id from lease_tenants where user_id = ${user.id}) || ${user.id}::uuid)`;

/**
 * Returns the condition that the user may read the message aliased `m`, given access to its lease.
 * A voided lease can be sent again to other tenants, who must not see the earlier conversation.
 */
export function isVisibleMessage(ctx) {
  if (ctx.user.role === 'landlord') return sql`true`;
  return sql`(m.sender_id = ${ctx.user.id} or exists (
    select from message_recipients r where r.message_id = m.id and ${isOwnRecipientRow(ctx)}))`;
}
