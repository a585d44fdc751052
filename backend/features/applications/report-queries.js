import { NEWEST_FIRST, pageOf } from '../../db/pages.js';
import { matching, sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';

const selectOwnReports = ({ user }, filters) => sql`
  select r.* from screening_reports r join applications a on a.id = r.application_id
  where a.owner_id = ${user.id} ${matching('r', filters)}`;

export const listScreeningReports = (ctx, { limit, cursor, ...filters }) =>
  pageOf(ctx.db, selectOwnReports(ctx, filters), NEWEST_FIRST, { limit, cursor });

export const getScreeningReport = async (ctx, id) =>
  found(await ctx.db.first(selectOwnReports(ctx, { id })), 'screening report');
