import * as z from 'zod';
import { documentsToSign } from '../../features/documents/queries.js';
import { unreadCountOut } from '../../features/messages/shapes.js';
import { countUnreadMessages } from '../../features/messages/threads.js';
import { countUnreadNotices } from '../../features/notices/inbox.js';
import { idOut } from '../../http/shapes.js';

export const inboxPart = { shape: { unreadNotices: z.int() }, load: countUnreadNotices };

export const signingPart = {
  shape: { documentsToSign: z.array(z.object({ id: idOut, leaseId: idOut, title: z.string() })) },
  load: async (ctx) => ({ documentsToSign: await documentsToSign(ctx) }),
};

export const messagesPart = { shape: unreadCountOut.shape, load: countUnreadMessages };
