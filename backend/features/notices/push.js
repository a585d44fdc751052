import { subHours } from 'date-fns/subHours';
import { inTransaction } from '../../context.js';
import { sql } from '../../db/sql.js';
import { queueJobs } from '../../jobs/queue.js';
import { required } from '../../providers/calls.js';
import { sendPush } from '../../providers/notifier.js';
import { resolvePreferences } from '../accounts/preferences.js';

// The local hour at which a push that was held during the night is sent.
const QUIET_HOURS_END = 8;
// A push that could not be delivered within this time is stale, and is dropped.
const PUSH_TTL_HOURS = 24;
// APNs and FCM reject a payload over 4 kB.
const MAX_PUSH_TEXT_LENGTH = 300;

/** Stores `token` on the session's device row, so signing out deletes it. */
export async function registerPushToken({ db, user, providers }, { token, platform }) {
  required(providers.notifier.sendPush, 'Push');
  // The phone may still be registered under an earlier sign-in, possibly another user's.
  await db.run(sql`
    update devices set push_token = null, push_platform = null
    where push_token = ${token} and id <> ${user.deviceId}`);
  await db.update('devices', user.deviceId, { pushToken: token, pushPlatform: platform });
}

/** Creates a delivery of each of `notices` for each registered device of its user. */
export async function createPushDeliveries(ctx, notices) {
  const { db, now } = ctx;
  const noticeIds = notices.map(({ id }) => id);
  const userIds = notices.map(({ userId }) => userId);
  const propertyIds = notices.map(({ quietHoursPropertyId }) => quietHoursPropertyId ?? null);
  const deliveries = await db.all(sql`
    insert into push_deliveries (notice_id, device_id, held_until)
    select n.id, d.id, case when morning.instant > ${now} then morning.instant end
    from unnest(${noticeIds}::uuid[], ${userIds}::uuid[], ${propertyIds}::uuid[]) as n (id, user_id, property_id)
    join devices d on d.user_id = n.user_id and d.push_token is not null
    left join lateral (
      select date_trunc('day', ${now}::timestamptz, time_zone) + make_interval(hours => ${QUIET_HOURS_END}) as instant
      from properties where id = n.property_id
    ) morning on true
    returning id, held_until`);
  await queueDeliveries(
    ctx,
    deliveries.filter(({ heldUntil }) => !heldUntil),
  );
}

/** A step of the scheduled run. */
export const releaseHeldPushes = (ctx) =>
  inTransaction(ctx, async (tx) => {
    const deliveries = await tx.db.all(sql`
      update push_deliveries set held_until = null where held_until <= ${tx.now} returning id`);
    await queueDeliveries(tx, deliveries);
  });

function queueDeliveries(ctx, deliveries) {
  const ids = deliveries.map(({ id }) => id);
  return queueJobs(ctx, 'deliverPush', ids);
}

export async function deliverPush(ctx, id) {
  const { db, now } = ctx;
  const delivery = await db.first(sql`
    select x.notice_id, n.topic, n.subject, n.text, n.link,
      d.push_token, d.push_platform, u.email, u.notification_preferences
    from push_deliveries x
    join notices n on n.id = x.notice_id and n.created_at > ${subHours(now, PUSH_TTL_HOURS)}
    join devices d on d.id = x.device_id and d.push_token is not null
    join users u on u.id = n.user_id
    where x.id = ${id} and n.read_at is null`);
  if (delivery && resolvePreferences(delivery.notificationPreferences)[delivery.topic].push)
    await sendToDevice(ctx, delivery);
  await db.run(sql`delete from push_deliveries where id = ${id}`);
}

async function sendToDevice(
  ctx,
  { email, pushToken, pushPlatform, subject, text, link, noticeId },
) {
  const result = await sendPush(ctx, {
    to: email,
    token: pushToken,
    platform: pushPlatform,
    subject: truncatePushText(subject),
    text: truncatePushText(text),
    data: { link, noticeId },
  });
  if (!result?.isTokenInvalid) return;
  await ctx.db.run(
    sql`update devices set push_token = null, push_platform = null where push_token = ${pushToken}`,
  );
}

function truncatePushText(text) {
  const codePoints = [...text];
  if (codePoints.length <= MAX_PUSH_TEXT_LENGTH) return text;
  return `${codePoints.slice(0, MAX_PUSH_TEXT_LENGTH - 1).join('')}…`;
}
