import { date, id, oneOf } from '@gablebook/rules/inputs/fields.js';
import { SAVED_METHODS, methodSetupInput, paymentInput } from '@gablebook/rules/inputs/ledger.js';
import { autopayInput } from '@gablebook/rules/inputs/rent-options.js';
import { NOTIFICATION_CHANNELS } from '@gablebook/rules/notifications.js';
import * as z from 'zod';
import { wrongRole } from '../../http/refusals.js';
import { route } from '../../http/routes.js';
import { listQuery, pageOut, queryFlag } from '../../http/shapes.js';
import { createCallbackRoute } from '../../providers/callback-route.js';
import { gatewayEvent, gatewayOf } from '../../providers/payment-gateway.js';
import { getLease } from '../leases/queries.js';
import { applyGatewayReport, recordOfflinePayment } from '../ledger/payments.js';
import { paymentOut } from '../ledger/shapes.js';
import { getAutopayRecord, listAutopayRecords } from './autopay-queries.js';
import { getAutopayState } from './autopay-state.js';
import { setAutopay } from './autopay.js';
import { removeMethod } from './method-removal.js';
import { getMethod, listMethods, saveMethod, startMethodSetup } from './methods.js';
import { startOnlinePayment } from './online.js';
import { getSentReminder, listSentReminders } from './reminder-queries.js';
import { autopayOut, autopayRecordOut, methodOut, reminderOut } from './shapes.js';

export const paymentRoutes = [
  route('POST /payments', {
    summary: 'A tenant pays by bank or card, or a landlord records an offline payment',
    body: paymentInput,
    status: 201,
    answer: paymentOut,
    run: (ctx, { body }) => {
      const role = body.method === 'offline' ? 'landlord' : 'tenant';
      if (ctx.user.role !== role) throw wrongRole(role);
      return role === 'landlord' ? recordOfflinePayment(ctx, body) : startOnlinePayment(ctx, body);
    },
  }),
  route('GET /payment-methods', {
    summary: "List the user's saved bank accounts and cards, or their payout account",
    query: listQuery({ method: oneOf(SAVED_METHODS) }),
    answer: pageOut(methodOut),
    run: (ctx, { query }) => listMethods(ctx, query),
  }),
  route('GET /payment-methods/:id', {
    summary: 'Read a saved bank account, card or payout account',
    answer: methodOut,
    run: (ctx, { params }) => getMethod(ctx, params.id),
  }),
  route('POST /payment-methods/setup', {
    summary: "Get the address of the gateway's page for adding a method",
    body: methodSetupInput,
    answer: z.object({ url: z.string() }),
    limits: (request, { user }) => [{ key: `method setups by ${user.id}`, max: 30, minutes: 15 }],
    transaction: false,
    run: (ctx, { body }) => startMethodSetup(ctx, body),
  }),
  route('DELETE /payment-methods/:id', {
    summary: 'Remove a bank account or card, and turn off any autopay that uses it',
    access: 'tenant',
    run: (ctx, { params }) => removeMethod(ctx, params.id),
  }),
  route('GET /leases/:id/autopay', {
    summary: "Read a lease's autopay",
    answer: autopayOut,
    run: async (ctx, { params }) => getAutopayState(ctx, await getLease(ctx, params.id)),
  }),
  route('PUT /leases/:id/autopay', {
    summary: 'Turn autopay on or off, or change its payment method',
    access: 'tenant',
    body: autopayInput,
    answer: autopayOut,
    run: (ctx, { params, body }) => setAutopay(ctx, params.id, body),
  }),
  route('GET /autopays', {
    summary: "List the autopay settings of the user's leases",
    query: listQuery({ leaseId: id(), tenantId: id(), active: queryFlag() }),
    answer: pageOut(autopayRecordOut),
    run: (ctx, { query }) => listAutopayRecords(ctx, query),
  }),
  route('GET /autopays/:id', {
    summary: 'Read an autopay setting',
    answer: autopayRecordOut,
    run: (ctx, { params }) => getAutopayRecord(ctx, params.id),
  }),
  route('GET /reminders', {
    summary: 'List the rent reminders that were sent, one per channel, latest first',
    query: listQuery({
      leaseId: id(),
      chargeId: id(),
      kind: reminderOut.shape.kind,
      channel: oneOf(NOTIFICATION_CHANNELS),
      dueOn: date(),
      sendOn: date(),
    }),
    answer: pageOut(reminderOut),
    run: (ctx, { query }) => listSentReminders(ctx, query),
  }),
  route('GET /reminders/:id', {
    summary: 'Read a rent reminder',
    answer: reminderOut,
    run: (ctx, { params }) => getSentReminder(ctx, params.id),
  }),
  createCallbackRoute('POST /callbacks/payments', {
    summary: "The gateway's callback, in its own format",
    getProvider: gatewayOf,
    eventSchema: gatewayEvent,
    applyEvent: (ctx, event) =>
      event.type === 'method' ? saveMethod(ctx, event) : applyGatewayReport(ctx, event),
  }),
];
