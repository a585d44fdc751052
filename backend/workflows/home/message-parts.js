import * as z from 'zod';
import { countUnreadMessages } from '../../features/messages/threads.js';

export const messageParts = [{ shape: { unreadMessages: z.int() }, load: countUnreadMessages }];
