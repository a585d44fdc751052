import { NEWEST_FIRST, pageOf } from '../../db/pages.js';
import { matching, sql } from '../../db/sql.js';

export const listNotices = ({ db, user }, page) =>
  pageOf(db, sql`select * from notices where user_id = ${user.id}`, NEWEST_FIRST, page);

export const countUnreadNotices = ({ db, user }) =>
  db.first(
    sql`select count(*) as unread_notices from notices where user_id = ${user.id} and read_at is null`,
  );

export async function markNoticesRead(ctx, { id }) {
  await ctx.db.run(sql`
    update notices n set read_at = ${ctx.now}
    where user_id = ${ctx.user.id} and read_at is null ${matching('n', { id })}`);
  return countUnreadNotices(ctx);
}
