export const PAYMENT_METHODS = ['ach', 'card', 'offline'];
export const PAYMENT_STATUSES = ['pending', 'succeeded', 'failed', 'refunded'];

/**
 * The status that a payment takes when the gateway reports `reported`. Reports repeat and arrive
 * out of order, so a failure after success is a return, and a failure or return is final.
 */
export function statusAfter(current, reported) {
  if (current === 'pending') return reported;
  if (current === 'succeeded' && ['failed', 'refunded'].includes(reported)) return 'refunded';
  return current;
}
