import { contextOf } from '../../backend/context.js';
import { runSchedule } from '../../backend/workflows/scheduled-run.js';

/** Sets the clock to `date` and runs the schedule twice at once, as two servers would. */
export async function runScheduleConcurrently(server, date) {
  await server.clock.set(`${date}T16:00:00Z`);
  await Promise.all([runSchedule(contextOf(server)), runSchedule(contextOf(server))]);
  await server.finishWork();
}
