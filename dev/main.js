// `npm run dev`, and with `--api-only`, `npm run dev:api`.
import { migrate } from '../backend/db/migrate.js';
import { createIfMissing, databaseUrl, withConnection } from './databases.js';
import { metroPort, proxyMetro, startMetro } from './metro.js';
import { SAMPLE_LOGINS, hasSampleData, loadSampleOnce } from './sample/load.js';
import { startDevServer } from './site.js';

const { PORT = 3000, PUBLIC_URL, SAMPLE_DATA } = process.env;

function printSignInCode({ to, subject, text }) {
  if (subject.includes('sign-in code'))
    console.log(`Sign-in code for ${to}: ${/\d{6}/.exec(text)}`);
}

async function prepareDatabase() {
  await createIfMissing(databaseUrl).catch((error) => {
    throw new Error(
      `PostgreSQL can't be reached (${error.message || error.code}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/gablebook_dev.`,
    );
  });
  await migrate(databaseUrl);
}

/** Servers of one database take turns here, so none runs jobs while another loads the sample. */
const openInTurn = (webPort) =>
  withConnection(databaseUrl, async (turn) => {
    await turn.query("select pg_advisory_lock(hashtext('gablebook sample'))");
    const settings = PUBLIC_URL ? { publicUrl: PUBLIC_URL } : {};
    const site = await startDevServer({ databaseUrl, settings, onMail: printSignInCode });
    if (webPort) await proxyMetro(site.server, webPort);
    await loadSampleOnce(site, { wanted: SAMPLE_DATA !== '0' });
    return site;
  });

async function start() {
  await prepareDatabase();
  const webPort = process.argv.includes('--api-only') ? null : await metroPort();
  const site = await openInTurn(webPort);
  const url = await site.listen({ host: '0.0.0.0', port: Number(PORT) });

  let stopping;
  const stop = () => (stopping ??= site.close().finally(() => process.exit()));
  process.once('SIGINT', stop).once('SIGTERM', stop);
  if (webPort) (await startMetro(webPort, site.settings.phoneUrl)).once('exit', stop);

  console.log(`\nGablebook${webPort ? ` is at ${url}` : `'s API is at ${url}/api`}`);
  console.log(`Mail, the clock and the stand-ins' switches are at ${url}/dev`);
  if (await hasSampleData(site)) {
    for (const [who, email] of Object.entries(SAMPLE_LOGINS))
      console.log(`Sample ${who}: ${email}`);
  }
  console.log('Sign-in codes are printed here.\n');
}

try {
  await start();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
