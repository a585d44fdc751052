const MAX_INTERVAL_COUNT = 4;
const MIN_RANGE_CENTS = 400;
const UNITS = [
  [1e11, 'B'],
  [1e8, 'M'],
  [1e5, 'k'],
];

/** Returns evenly spaced, round amounts in ascending order that span zero and all of `amountsCents`. */
export function getTicks(amountsCents) {
  const min = Math.min(0, ...amountsCents);
  const max = Math.max(min + MIN_RANGE_CENTS, 0, ...amountsCents);
  const minStep = (max - min) / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * [1, 2, 5, 10].find((factor) => factor * magnitude >= minStep);
  const firstIndex = Math.floor(min / step);
  return Array.from(
    { length: Math.ceil(max / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

/** Returns text such as `$15k` or `-$500`. */
export function formatTick(cents) {
  const [divisor, suffix] = UNITS.find(([unitCents]) => Math.abs(cents) >= unitCents) ?? [100, ''];
  return `${cents < 0 ? '-' : ''}$${Math.abs(cents) / divisor}${suffix}`;
}
