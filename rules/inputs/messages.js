import * as z from 'zod';
import { anyText, id, optional } from './fields.js';

export const messageInput = z
  .object({ body: optional(anyText()), photoId: optional(id()) })
  .refine(({ body, photoId }) => body || photoId, {
    path: ['body'],
    error: 'Write a message or add a photo.',
  });
