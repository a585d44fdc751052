import * as z from 'zod';
import { inTransaction } from '../context.js';
import { route } from '../http/routes.js';
import { verifyCallback } from './calls.js';

/** Returns the route that verifies a provider's callback, and then runs `applyEvent(ctx, event)`. */
export const createCallbackRoute = (line, { summary, getProvider, eventSchema, applyEvent }) =>
  route(line, {
    summary,
    access: 'public',
    answer: z.object({ received: z.boolean() }),
    rawBody: true,
    transaction: false,
    async run(ctx, request) {
      const event = await verifyCallback(ctx, getProvider(ctx), eventSchema, request);
      if (event) await inTransaction(ctx, (tx) => applyEvent(tx, event));
      return { received: true };
    },
  });
