import { NOTIFICATION_CHANNELS, NOTIFICATION_TOPICS } from '@gablebook/rules/notifications.js';
import * as z from 'zod';
import { idOut, instantOut } from '../../http/shapes.js';

export const userOut = z
  .object({
    id: idOut,
    email: z.string(),
    name: z.string(),
    role: z.enum(['landlord', 'tenant']).nullable(),
    createdAt: instantOut,
    deletionRequestedAt: instantOut.nullable(),
    deletionDueAt: instantOut.nullable(),
    notificationPreferences: z.record(
      z.enum(NOTIFICATION_TOPICS),
      z.record(z.enum(NOTIFICATION_CHANNELS), z.boolean()),
    ),
    services: z
      .object({
        payments: z.boolean(),
        screening: z.boolean(),
        creditReporting: z.boolean(),
        push: z.boolean(),
      })
      .describe('Which optional services this server has set up.'),
  })
  .meta({ id: 'User' });

export const sessionOut = z.object({
  token: z.string(),
  user: userOut,
  deviceCredential: z.string().optional(),
});
