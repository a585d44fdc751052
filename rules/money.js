/** $99,999,999.99: above any rent or repair, and far below where sums lose precision. */
export const MAX_CENTS = 9_999_999_999;
export const MIN_PAYMENT_CENTS = 100;

const AMOUNT = /^(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d*))?$/;

/** Reads dollars as people type or paste them. Gives `{cents}` or `{problem}`. */
export function readAmount(text) {
  const bare = text.replace(/usd|\$/gi, '').trim();
  if (/^[-−(]/.test(bare)) return { problem: 'Enter an amount above zero, without a minus sign.' };
  const match = AMOUNT.exec(bare.replace(/\s(?=\d{3})/g, ','));
  if (!match && /^[\d.,\s]+$/.test(bare) && bare.includes(',')) {
    return { problem: 'A comma can only separate thousands. Use a period for cents: 1,234.50.' };
  }
  if (!match || !/\d/.test(bare)) return { problem: 'Enter an amount, such as 1,200.00.' };
  const [, dollars, fraction = ''] = match;
  if (/[1-9]/.test(fraction.slice(2))) return { problem: 'Use at most two digits for cents.' };
  return { cents: Number(dollars.replaceAll(',', '') + fraction.slice(0, 2).padEnd(2, '0')) };
}

/** `-1234.50`, as a spreadsheet reads it. */
export function plainAmount(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `1,234.50`, as a field shows it. */
export const groupedAmount = (cents) => plainAmount(cents).replace(/\B(?=(\d{3})+\.)/g, ',');

/** `-$1,234.50`, as a person reads it. */
export const formatMoney = (cents) => `${cents < 0 ? '-' : ''}$${groupedAmount(Math.abs(cents))}`;

/** `cents × part ÷ whole`, rounded half up in whole numbers so that no float can tip a cent. */
export const shareOf = (cents, part, whole) => Math.floor((2 * cents * part + whole) / (2 * whole));

export function sumCents(rows, field = 'amountCents') {
  let sum = 0;
  for (const row of rows) sum += row[field];
  return sum;
}
