import { raw, sql } from '../../backend/db/sql.js';
import { CHAPTERS } from './chapters.js';
import { LANDLORD } from './portfolio.js';
import { newStory } from './story.js';

export const SAMPLE_LOGINS = {
  landlord: LANDLORD.email,
  'tenant with rent due': 'sam@example.com',
  'tenant who is paid up': 'ruth@example.com',
};

export const hasSampleData = async ({ store }) => (await store.get('sample')) === 'loaded';

/** Loads the sample accounts into a database that has no users yet. */
export async function loadSampleOnce(site, { wanted }) {
  const { store, database } = site;
  if ((await store.get('sample')) === 'loading') await discardHalfLoaded(site);
  if (!wanted || (await database.run(sql`select from users limit 1`))) return;

  console.log('Loading the sample accounts, once…');
  await store.set('sample', 'loading');
  const story = newStory(site);
  for (const plan of CHAPTERS) plan(story);
  story.on(story.daysAgo(3), () => readInboxes(story));
  await story.play();
  await store.remove('outbox');
  await database.run(sql`analyze`);
  await store.set('sample', 'loaded');
}

async function readInboxes({ landlord, tenancies }) {
  for (const person of [landlord, ...tenancies.map(({ tenant }) => tenant)])
    await person?.post('/notices/read');
}

/** The server takes no requests until the sample is loaded, so nothing else can be in there. */
async function discardHalfLoaded({ database, clock }) {
  const { tables } = await database.first(sql`
    select string_agg(format('%I.%I', schemaname, tablename), ', ') as tables
    from pg_tables where schemaname in ('public', 'dev') and tablename <> 'migrations'`);
  await database.run(sql`truncate ${raw(tables)}`);
  await clock.sync();
}
