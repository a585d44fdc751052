import { NEWEST_FIRST, pageOf } from '../../db/pages.js';
import { empty, matching, propertyToday, sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { sha256 } from '../../http/secrets.js';

const selectApplications = ({ now }) => sql`
  select a.*, p.name as property_name, p.street, p.time_zone, ${propertyToday(now)} as today,
    u.label as unit_label, u.archived_on is not null as is_unit_archived, o.name as landlord_name,
    listing.available_on, coalesce(listing.rent_cents, lease.rent_cents) as rent_cents
  from applications a
  join units u on u.id = a.unit_id
  join properties p on p.id = u.property_id
  join users o on o.id = a.owner_id
  left join listings listing on listing.id = a.listing_id
  left join leases lease on lease.id = a.lease_id`;

/** Adds to each application its latest report as `screening`, or null. */
async function addScreening({ db }, applications) {
  const reports = await db.all(sql`
    select distinct on (application_id) * from screening_reports
    where application_id = any(${applications.map(({ id }) => id)})
    order by application_id, seq desc`);
  const reportsByApplicationId = new Map(reports.map((report) => [report.applicationId, report]));
  return applications.map((application) => ({
    ...application,
    screening: reportsByApplicationId.get(application.id) ?? null,
  }));
}

/** With `forUpdate` the row stays locked until the commit, which also guards its reports. */
async function findApplication(ctx, condition, { forUpdate = false } = {}) {
  const rows = await ctx.db.all(sql`
    ${selectApplications(ctx)} where ${condition} ${forUpdate ? sql`for no key update of a` : empty}`);
  const [application = null] = await addScreening(ctx, rows);
  return application;
}

/** Returns the application or null, without an access check. For jobs and verified callbacks. */
export const findApplicationById = (ctx, id, options) =>
  findApplication(ctx, sql`a.id = ${id}`, options);

/** Returns an application of the signed-in landlord. */
export async function getApplication(ctx, id, options) {
  const condition = sql`a.id = ${id} and a.owner_id = ${ctx.user.id}`;
  return found(await findApplication(ctx, condition, options), 'application');
}

/** Returns the application whose private link contains `key`. */
export async function getApplicationByKey(ctx, key, options) {
  const condition = sql`a.id = (select application_id from application_keys where key_hash = ${sha256(key)})`;
  return found(await findApplication(ctx, condition, options), 'application');
}

export async function listApplications(ctx, { limit, cursor, ...filters }) {
  const query = sql`${selectApplications(ctx)} where a.owner_id = ${ctx.user.id} ${matching('a', filters)}`;
  const { items, nextCursor } = await pageOf(ctx.db, query, NEWEST_FIRST, { limit, cursor });
  return { items: await addScreening(ctx, items), nextCursor };
}

/** Counts undecided applications, except those waiting for a tenant's details or for a report. */
export const countApplicationsToReview = ({ db, user }) =>
  db.first(sql`
    select count(*) as applications_to_review from applications a
    where owner_id = ${user.id} and status in ('submitted', 'screening') and dob is not null
      and not exists (select from screening_reports where application_id = a.id and status = 'pending')`);
