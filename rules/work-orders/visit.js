import { plusDays, toLocalNoon } from '../calendar.js';
import { formatDay } from '../date-text.js';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const getMeridiem = (time) => (time < '12:00' ? 'AM' : 'PM');

function formatClockTime(time) {
  const [hours, minutes] = time.split(':');
  const hour = Number(hours) % 12 || 12;
  return minutes === '00' ? String(hour) : `${hour}:${minutes}`;
}

/** Formats `13:30` as `1:30 PM`. */
export const formatTime = (time) => `${formatClockTime(time)} ${getMeridiem(time)}`;

function formatTimeWindow(startTime, endTime) {
  if (!endTime) return formatTime(startTime);
  const isSameMeridiem = getMeridiem(startTime) === getMeridiem(endTime);
  return `${isSameMeridiem ? formatClockTime(startTime) : formatTime(startTime)}–${formatTime(endTime)}`;
}

/** Returns `Tue, Mar 9, 9–11 AM`, or only the day when the visit has no times. */
export function formatVisit({ visitOn, visitStartTime, visitEndTime }) {
  const day = `${WEEKDAYS[toLocalNoon(visitOn).getDay()]}, ${formatDay(visitOn)}`;
  return visitStartTime ? `${day}, ${formatTimeWindow(visitStartTime, visitEndTime)}` : day;
}

/** Returns null for a visit today or tomorrow, because the booking notice is sent the same day. */
export function getVisitReminderDate(visitOn, today) {
  if (!visitOn) return null;
  const reminderOn = plusDays(visitOn, -1);
  return reminderOn > today ? reminderOn : null;
}

/** Returns `{field: message}` for an inconsistent visit window, or null. */
export function findVisitErrors({ visitOn, visitStartTime, visitEndTime }) {
  if (visitStartTime && !visitOn) return { visitOn: 'Enter the day of the visit.' };
  if (visitEndTime && !visitStartTime) return { visitStartTime: 'Choose when the visit starts.' };
  if (visitEndTime && visitEndTime <= visitStartTime)
    return { visitEndTime: 'The visit must end after it starts.' };
  return null;
}
