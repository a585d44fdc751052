import { anyLine, id, optional } from '@gablebook/rules/inputs/fields.js';
import { messageInput } from '@gablebook/rules/inputs/messages.js';
import * as z from 'zod';
import { route } from '../../http/routes.js';
import { listQuery, pageOut } from '../../http/shapes.js';
import { getLease } from '../leases/queries.js';
import { getMessage, listMessages, sendMessage } from './messages.js';
import { messageOut, threadOut, unreadCountOut } from './shapes.js';
import { countUnreadMessages, getThread, listThreads, markThreadRead } from './threads.js';

export const messageRoutes = [
  route('GET /threads', {
    summary: "List the leases' message threads, the most recently used first",
    query: listQuery({ search: anyLine(100) }),
    answer: pageOut(threadOut),
    run: (ctx, { query }) => listThreads(ctx, query),
  }),
  route('GET /threads/:leaseId', {
    summary: "Read the summary of a lease's thread",
    answer: threadOut,
    run: (ctx, { params }) => getThread(ctx, params.leaseId),
  }),
  route('GET /messages/unread-count', {
    summary: "Count the user's unread messages in all threads",
    answer: unreadCountOut,
    run: countUnreadMessages,
  }),
  route('GET /messages', {
    summary: 'List the messages of all threads, newest first',
    query: listQuery({ leaseId: id(), senderId: id() }),
    answer: pageOut(messageOut),
    run: (ctx, { query }) => listMessages(ctx, query),
  }),
  route('GET /messages/:id', {
    summary: 'Read a message, without marking it as read',
    answer: messageOut,
    run: (ctx, { params }) => getMessage(ctx, params.id),
  }),
  route('GET /leases/:id/messages', {
    summary: "List a lease's messages, newest first",
    query: listQuery({ senderId: id() }),
    answer: pageOut(messageOut),
    async run(ctx, { params, query }) {
      const lease = await getLease(ctx, params.id);
      return listMessages(ctx, { ...query, leaseId: lease.id });
    },
  }),
  route('POST /leases/:id/messages', {
    summary: 'Send text, a photo or both to the other parties of a lease',
    body: messageInput,
    status: 201,
    answer: messageOut,
    run: (ctx, { params, body }) => sendMessage(ctx, params.id, body),
  }),
  route('POST /leases/:id/messages/read', {
    summary: "Mark a lease's messages as read, up to one message or all of them",
    body: z.object({ throughId: optional(id()) }),
    answer: threadOut,
    run: (ctx, { params, body }) => markThreadRead(ctx, params.id, body),
  }),
];
