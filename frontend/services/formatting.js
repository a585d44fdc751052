import { toCalendarDate } from '@gablebook/rules/calendar.js';
import { formatDate, formatDay } from '@gablebook/rules/date-text.js';
import { t } from 'i18next';

const timeFormat = new Intl.DateTimeFormat('en-US', { hour: 'numeric', minute: '2-digit' });

/** Returns `Mar 9` when `date` is in the year of `today`, and `Mar 9, 2026` otherwise. */
export function formatShortDate(date, today) {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return isSameYear ? formatDay(date) : formatDate(date);
}

/** Formats a range of which at least one of `from` and `to` is set. */
export function formatDateRange({ from, to }) {
  if (!from) return t('filters:rangeTo', { to: formatDate(to) });
  if (!to) return t('filters:rangeFrom', { from: formatDate(from) });
  return t('filters:range', { from: formatShortDate(from, to), to: formatDate(to) });
}

/** Formats an ISO timestamp in the device's time zone: `Today, 9:40 AM` or `Mar 6, 7:12 PM`. */
export function formatTimestamp(timestamp) {
  const dateTime = new Date(timestamp);
  const date = toCalendarDate(dateTime);
  const today = toCalendarDate(new Date());
  const day = date === today ? t('common:today') : formatShortDate(date, today);
  return t('common:dayAndTime', { day, time: timeFormat.format(dateTime) });
}

/** Joins the truthy `parts` with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export const getFirstName = (fullName) => fullName.split(' ')[0];
