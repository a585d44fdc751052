import { isIP } from 'node:net';
import { addMinutes } from 'date-fns/addMinutes';
import ipaddr from 'ipaddr.js';
import { sql } from '../db/sql.js';
import { Refusal } from './refusals.js';
import { sha256 } from './secrets.js';

/** Returns what identifies the caller at `ip`. One IPv6 subscriber controls a whole /64 network. */
export function getCallerAddress(ip) {
  if (!isIP(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Counts one use of `key`, in PostgreSQL so that every server sees it, and refuses past `max`. */
export async function countUse({ db, now }, { key, max, minutes }) {
  const { used, resetsAt } = await db.first(sql`
    insert into rate_limits as old values (${sha256(key)}, 1, ${addMinutes(now, minutes)})
    on conflict (key_hash) do update set
      used = case when old.resets_at <= ${now} then 1 else old.used + 1 end,
      resets_at = case when old.resets_at <= ${now} then excluded.resets_at else old.resets_at end
    returning used, resets_at`);
  if (used <= max) return;
  const wait = Math.ceil((new Date(resetsAt) - now) / 60_000);
  const when = wait === 1 ? 'a minute' : `${wait} minutes`;
  throw new Refusal(429, 'too_fast', `Too many tries. Try again in ${when}.`);
}

export const sweepRateLimits = ({ db, now }) =>
  db.run(sql`delete from rate_limits where resets_at <= ${now}`);
