import { anyLine, id, optional } from '@gablebook/rules/inputs/fields.js';
import { messageInput } from '@gablebook/rules/inputs/messages.js';
import * as z from 'zod';
import { route } from '../../http/routes.js';
import { dateOut, idOut, instantOut, listQuery, pageOut } from '../../http/shapes.js';
import { listMessages, sendMessage } from './messages.js';
import { countUnreadMessages, getThread, listThreads, markThreadRead } from './threads.js';

const messageOut = z
  .object({
    id: idOut,
    leaseId: idOut,
    senderId: idOut,
    senderName: z.string(),
    body: z.string(),
    photoUrl: z.string().nullable(),
    sentAt: instantOut,
    readAt: instantOut.nullable(),
    readerNames: z.array(z.string()),
    isUnread: z.boolean(),
  })
  .meta({ id: 'Message' });

const threadOut = z
  .object({
    leaseId: idOut,
    leaseStatus: z.string(),
    startOn: dateOut,
    propertyName: z.string(),
    unitLabel: z.string(),
    landlordName: z.string(),
    tenantNames: z.string(),
    unjoinedNames: z.array(z.string()),
    lastMessage: z.object({ senderId: idOut, body: z.string(), sentAt: instantOut }).nullable(),
    unreadCount: z.int(),
  })
  .meta({ id: 'Thread' });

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
    answer: z.object({ unreadMessages: z.int() }),
    run: countUnreadMessages,
  }),
  route('GET /leases/:id/messages', {
    summary: "List a lease's messages, newest first",
    query: listQuery(),
    answer: pageOut(messageOut),
    run: (ctx, { params, query }) => listMessages(ctx, params.id, query),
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
