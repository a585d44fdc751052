import { createHmac, randomBytes, randomUUID } from 'node:crypto';

// Long enough to see "pending" on the screen.
const DELAY_MS = 1200;

/** Returns the fakes' callback sender, which signs each event and posts it to the real route. */
export function createCallbackSender({ store, inject }) {
  const secret = randomBytes(32);
  const computeSignature = (body) => createHmac('sha256', secret).update(body).digest('hex');
  const buildHeaders = (payload) => ({
    'content-type': 'application/json',
    'x-signature': computeSignature(payload),
  });

  function send(route, event) {
    const payload = JSON.stringify(event);
    const headers = buildHeaders(payload);
    return inject({ method: 'POST', url: `/api/callbacks/${route}`, headers, payload });
  }

  return {
    buildHeaders,
    send,
    sendSoon: (route, event) =>
      store.add('callbacks', { id: randomUUID(), route, event, dueAt: Date.now() + DELAY_MS }),
    /** Sends what is due by `time`. Like a real provider, it may deliver a callback twice. */
    async deliver(time) {
      const due = (await store.list('callbacks')).filter(({ dueAt }) => dueAt <= time).reverse();
      for (const { id, route, event } of due) {
        const { statusCode } = await send(route, event);
        if (statusCode < 500) await store.remove('callbacks', { id });
      }
    },
    confirm({ headers, body }) {
      if (headers['x-signature'] !== computeSignature(body)) throw new Error('Wrong signature');
      return JSON.parse(body);
    },
  };
}

/** What a provider's switch says: `succeed`, `fail` or `hold`. */
export const switchOf = async (store, name) => (await store.get(`switch ${name}`)) ?? 'succeed';
