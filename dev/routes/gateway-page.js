import { html } from '@gablebook/rules/html.js';
import { found } from '../../backend/http/refusals.js';
import { addPretendMethod } from '../stand-ins/gateway.js';
import { sendPage } from './page.js';

const NAMES = { ach: 'bank account', card: 'card', payout: 'payout account' };

/** The stand-in gateway's own page. A phone must reach it, so it answers any caller. */
export async function gatewayPage(server, { site }) {
  const setupOf = async ({ params }) =>
    found((await site.store.list('setups', { id: params.id }))[0], 'page');

  server.get('/dev/gateway/:id', async (request, reply) => {
    const { method, email, returnUrl } = await setupOf(request);
    return sendPage(
      reply,
      'Test gateway',
      html`<p>
          A real gateway would ask ${email} for the ${NAMES[method]}'s number here. This one moves
          no money.
        </p>
        <form method="post"><button name="add">Add a test ${NAMES[method]}</button></form>
        <a href="${returnUrl}">Cancel</a>`,
    );
  });

  server.post('/dev/gateway/:id', async (request, reply) => {
    const setup = await setupOf(request);
    if (await site.store.remove('setups', { id: setup.id })) await addPretendMethod(site, setup);
    return reply.redirect(setup.returnUrl, 303);
  });
}
