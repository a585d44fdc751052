import { randomInt, randomUUID } from 'node:crypto';
import { switchOf } from './callbacks.js';

const LABELS = { ach: 'Checking', card: 'Visa', payout: 'Business checking' };
const STATUS_OF_SWITCH = { succeed: 'succeeded', fail: 'failed' };

/** A PaymentGateway that moves no money. It confirms after a short delay, as `PUT /dev/providers` sets. */
export const createFakeGateway = ({ store, callbacks, settings }) => ({
  async startMethodSetup(setup) {
    const id = randomUUID();
    await store.add('setups', { id, ...setup });
    const origin = setup.returnUrl.startsWith('http') ? settings.publicUrl : settings.phoneUrl;
    return { url: `${origin}/dev/gateway/${id}` };
  },
  async createPayment(order) {
    const { paymentId } = order;
    const processorRef = `pay_${paymentId.slice(0, 13)}`;
    const status = STATUS_OF_SWITCH[await switchOf(store, 'payments')];
    await store.add('debits', order, paymentId);
    // Also sent on a retry, in case the server was killed right after the debit was recorded.
    if (status)
      await callbacks.sendSoon('payments', { type: 'payment', paymentId, processorRef, status });
    return { processorRef };
  },
  confirm: callbacks.confirm,
});

/** What the gateway's page does when someone completes it. */
export async function addPretendMethod({ callbacks }, { userId, method }) {
  const ref = `${method}_${randomUUID()}`;
  const label = `${LABELS[method]} ending ${randomInt(1000, 10_000)}`;
  await callbacks.send('payments', { type: 'method', userId, method, ref, label });
  return { ref };
}
