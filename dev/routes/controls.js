import { email, id, oneOf, optional } from '@gablebook/rules/inputs/fields.js';
import { SAVED_METHODS } from '@gablebook/rules/inputs/ledger.js';
import * as z from 'zod';
import { checked } from '../../backend/http/refusals.js';
import { finishJobs, moveClock, outboxOf, signInAs } from '../controls.js';
import { switchOf } from '../stand-ins/callbacks.js';
import { addPretendMethod } from '../stand-ins/gateway.js';

const SWITCHES = ['payments', 'screening'];
export const SWITCH_POSITIONS = ['succeed', 'fail', 'hold'];

const read = (shape, input) => checked(z.object(shape), input ?? {});

export async function readSwitches({ store }) {
  return Object.fromEntries(
    await Promise.all(SWITCHES.map(async (name) => [name, await switchOf(store, name)])),
  );
}

export async function controlRoutes(server, { site }) {
  server.get('/dev/clock', () => ({ now: site.clock.now() }));

  server.put('/dev/clock', async ({ body }) => {
    await moveClock(
      site,
      read({ now: z.string().pipe(z.coerce.date('Give an ISO 8601 instant.')) }, body).now,
    );
    return { now: site.clock.now() };
  });

  server.get('/dev/outbox', async ({ query }) => ({
    items: await outboxOf(site, read({ to: optional(email()) }, query).to),
  }));

  server.get('/dev/credit-reports', async () => {
    await finishJobs(site);
    const reports = await site.store.list('creditReports');
    return {
      items: reports.map(({ leaseId, tenantId, month, amountCents }) => ({
        leaseId,
        tenantId,
        month,
        amountCents,
      })),
    };
  });

  server.post('/dev/tokens', async ({ body }) => {
    const { token, user, deviceCredential } = await signInAs(
      site,
      read({ email: email() }, body).email,
    );
    return { token, user, deviceCredential };
  });

  server.post('/dev/payment-methods', async ({ body }) => {
    const input = read({ email: email(), method: oneOf(SAVED_METHODS) }, body);
    const { user } = await signInAs(site, input.email);
    return addPretendMethod(site, { userId: user.id, method: input.method });
  });

  server.put('/dev/providers', async ({ body }) => {
    const shape = Object.fromEntries(
      SWITCHES.map((name) => [name, oneOf(SWITCH_POSITIONS).optional()]),
    );
    const positions = read(shape, body);
    // Work that was started under the old position ends under it.
    await finishJobs(site);
    for (const [name, position] of Object.entries(positions))
      await site.store.set(`switch ${name}`, position);
    return readSwitches(site);
  });

  server.post('/dev/payments/:paymentId', async ({ params, body }, reply) => {
    const event = read(
      { paymentId: id(), status: oneOf(['succeeded', 'failed', 'refunded']) },
      { ...body, ...params },
    );
    await finishJobs(site);
    const answer = await site.callbacks.send('payments', { type: 'payment', ...event });
    await finishJobs(site);
    return reply.code(answer.statusCode).send(answer.json());
  });
}
