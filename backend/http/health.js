import * as z from 'zod';
import { sql } from '../db/sql.js';
import { route } from './routes.js';

export const healthRoute = route('GET /health', {
  summary: 'Answers 200 once the database does',
  access: 'public',
  answer: z.object({ ok: z.boolean() }),
  transaction: false,
  run: ({ db }) => db.first(sql`select true as ok`),
});
