import { removeInvisibleCharacters } from './pasted-text.js';

const PHONE_PATTERN = /^(\+?[\d\s().\-–]+?)[\s,]*(?:(?:x|ext\.?|#)\s*(\d{1,6}))?$/i;

/** Returns `{number, extension}`, where `number` is digits with an optional `+`, or null. */
export function parsePhone(text) {
  const match = PHONE_PATTERN.exec(removeInvisibleCharacters(text).trim());
  const number = match?.[1].replace(/[^\d+]/g, '') ?? '';
  return /^\+?\d{7,15}$/.test(number) ? { number, extension: match[2] } : null;
}

/** Formats a US number as `(614) 555-0142`, and returns any other `text` unchanged. */
export function formatPhone(text) {
  const phone = parsePhone(text);
  const groups = phone && /^(?:\+?1)?(\d{3})(\d{3})(\d{4})$/.exec(phone.number);
  if (!groups) return text;
  const formattedNumber = `(${groups[1]}) ${groups[2]}-${groups[3]}`;
  return phone.extension ? `${formattedNumber} ext. ${phone.extension}` : formattedNumber;
}

/** Returns the `tel:` URL of a valid phone number. A comma makes the dialer pause. */
export function buildPhoneUrl(text) {
  const { number, extension } = parsePhone(text);
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}
