import { html } from '@gablebook/rules/html.js';
import { outboxOf } from '../controls.js';
import { SWITCH_POSITIONS, readSwitches } from './controls.js';
import { sendPage } from './page.js';

const SHOWN_MESSAGES = 50;

const switchField = ([name, current]) =>
  html`<label
    >${name}
    <select name="${name}">
      ${SWITCH_POSITIONS.map((position) => html`<option ${position === current && 'selected'}>${position}</option>`)}
    </select></label
  > `;

const message = ({ to, channel, subject, text }) =>
  html`<article>
    <h3>${subject}</h3>
    <p>To ${to}, by ${channel}</p>
    <pre>${text}</pre>
  </article>`;

export async function panelPage(server, { site }) {
  server.get('/dev', async (request, reply) =>
    sendPage(
      reply,
      'Gablebook development',
      html`<form action="/dev/clock">
          <label
            >Clock <input name="now" size="26" value="${site.clock.now().toISOString()}"
          /></label>
          <button>Move</button>
        </form>
        <form action="/dev/providers">
          ${Object.entries(await readSwitches(site)).map(switchField)}<button>Set</button>
        </form>
        <h2>Inbox</h2>
        ${(await outboxOf(site)).slice(0, SHOWN_MESSAGES).map(message)}
        <script>
          addEventListener('submit', async (event) => {
            event.preventDefault();
            const body = JSON.stringify(Object.fromEntries(new FormData(event.target)));
            const headers = { 'content-type': 'application/json' };
            const answer = await fetch(event.target.action, { method: 'PUT', headers, body });
            if (answer.ok) location.reload();
            else alert((await answer.json()).error.message);
          });
        </script>`,
    ),
  );
}
