/**
 * The PaymentGateway interface.
 *
 * - `startMethodSetup({userId, email, method, returnUrl})` answers `{url}`, the gateway's own page
 *   that takes a card or bank number. `method` is `ach`, `card` or `payout`.
 * - `createPayment({paymentId, amountCents, method, paymentMethodRef, payoutRef})` answers
 *   `{processorRef}`, with `status: 'failed'` if it is declined at once. It is called again with
 *   the same `paymentId` after an error or a timeout, and must then debit nothing more.
 * - `confirm({headers, body})` verifies a callback's raw bytes. It answers a `gatewayEvent`, null
 *   for an event of no interest, and throws if the callback is not the gateway's.
 */
import { id, line } from '@gablebook/rules/inputs/fields.js';
import { SAVED_METHODS } from '@gablebook/rules/inputs/ledger.js';
import * as z from 'zod';
import { required } from './calls.js';

export const gatewayEvent = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('payment'),
    paymentId: id(),
    status: z.enum(['succeeded', 'failed', 'refunded']),
    processorRef: z.string().optional(),
  }),
  z.object({
    type: z.literal('method'),
    userId: id(),
    method: z.enum(SAVED_METHODS),
    ref: line(),
    label: line(),
  }),
]);

export const gatewayOf = ({ providers }) => required(providers.paymentGateway, 'Online payment');
