import { createHmac, randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import Fastify from 'fastify';

/**
 * Starts a payment gateway on loopback, whose `debits` (by payment id) outlive a killed server.
 * Between `pause()` and `resume()` it records each debit and withholds the response.
 */
export async function startGatewayServer() {
  const secret = randomUUID();
  const debits = new Map();
  let resumed = Promise.resolve();
  let resolveResumed;

  const server = Fastify({ forceCloseConnections: true });
  server.post('/setups', () => ({ url: `${server.listeningOrigin}/setup` }));
  server.post('/debits', async ({ body }) => {
    debits.set(body.paymentId, body);
    await resumed;
    return { processorRef: `debit_${body.paymentId}` };
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  function sendCallback(client, event) {
    const signature = createHmac('sha256', secret).update(JSON.stringify(event)).digest('hex');
    return client.post('/callbacks/payments', event, { 'x-signature': signature });
  }

  return {
    debits,
    pause() {
      resumed = new Promise((resolve) => (resolveResumed = resolve));
    },
    resume: () => resolveResumed(),
    env: {
      PROVIDERS_MODULE: fileURLToPath(new URL('gateway-module.js', import.meta.url)),
      GATEWAY_URL: url,
      GATEWAY_SECRET: secret,
    },
    /** Sends the success callback of every debit through `client`. */
    confirmDebits: (client) =>
      Promise.all(
        [...debits.keys()].map((paymentId) =>
          sendCallback(client, { type: 'payment', paymentId, status: 'succeeded' }),
        ),
      ),
    close: () => server.close(),
  };
}
