import { unreadCountOut } from '../../features/messages/shapes.js';
import { countUnreadMessages } from '../../features/messages/threads.js';

export const messageParts = [{ shape: unreadCountOut.shape, load: countUnreadMessages }];
