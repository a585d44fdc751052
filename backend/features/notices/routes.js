import { pushTokenInput } from '@gablebook/rules/inputs/accounts.js';
import { id, optional } from '@gablebook/rules/inputs/fields.js';
import * as z from 'zod';
import { route } from '../../http/routes.js';
import { idOut, instantOut, listQuery, pageOut } from '../../http/shapes.js';
import { listNotices, markNoticesRead } from './inbox.js';
import { registerPushToken } from './push.js';

const noticeOut = z
  .object({
    id: idOut,
    topic: z.string(),
    subject: z.string(),
    text: z.string(),
    link: z.string(),
    createdAt: instantOut,
    readAt: instantOut.nullable(),
  })
  .meta({ id: 'Notice' });

export const noticeRoutes = [
  route('GET /notices', {
    summary: 'The inbox, newest first',
    query: listQuery(),
    answer: pageOut(noticeOut),
    run: (ctx, { query }) => listNotices(ctx, query),
  }),
  route('POST /notices/read', {
    summary: 'Mark one notice as read, or all of them',
    body: z.object({ id: optional(id()) }),
    answer: z.object({ unreadNotices: z.int() }),
    run: (ctx, { body }) => markNoticesRead(ctx, body),
  }),
  route('PUT /me/push-token', {
    summary: 'Register this device for push, until it signs out',
    body: pushTokenInput,
    run: (ctx, { body }) => registerPushToken(ctx, body),
  }),
];
