import { anyLine, date, id } from '@gablebook/rules/inputs/fields.js';
import {
  chargeInput,
  creditInput,
  reversalInput,
  settlementInput,
} from '@gablebook/rules/inputs/ledger.js';
import { route } from '../../http/routes.js';
import { listQuery, pageOut, queryCents } from '../../http/shapes.js';
import { getLease } from '../leases/queries.js';
import { addCharge, createNextRent, creditCharge, voidCharge } from './charges.js';
import { reversePayment } from './payments.js';
import { getCharge, getPayment, listCharges, listPayments } from './queries.js';
import { getSettlementPreview } from './settlement-queries.js';
import { settleDeposit, undoSettlement } from './settlement.js';
import { chargeOut, ledgerOut, paymentOut, settlementOut, settlementPreviewOut } from './shapes.js';
import { getStatement } from './statement.js';

export const ledgerRoutes = [
  route('GET /leases/:id/ledger', {
    summary: "Read a lease's balance, charges and payments",
    answer: ledgerOut,
    run: async (ctx, { params }) => getStatement(ctx, await getLease(ctx, params.id)),
  }),
  route('POST /leases/:id/next-rent', {
    summary: 'Create the next rent charge early',
    status: 201,
    answer: chargeOut,
    run: (ctx, { params }) => createNextRent(ctx, params.id),
  }),
  route('GET /leases/:id/deposit-settlement/preview', {
    summary: 'Read the deposit held, and the open charges that it can pay',
    access: 'landlord',
    answer: settlementPreviewOut,
    run: async (ctx, { params }) => getSettlementPreview(ctx, await getLease(ctx, params.id)),
  }),
  route('POST /leases/:id/deposit-settlement', {
    summary: 'Apply part of the deposit to open charges, and return the rest',
    access: 'landlord',
    body: settlementInput,
    answer: settlementOut,
    run: (ctx, { params, body }) => settleDeposit(ctx, params.id, body),
  }),
  route('DELETE /leases/:id/deposit-settlement', {
    summary: 'Undo a mistaken settlement, so that the deposit is held again',
    access: 'landlord',
    run: (ctx, { params }) => undoSettlement(ctx, params.id),
  }),
  route('GET /charges', {
    summary: 'List charges, latest first',
    query: listQuery({
      leaseId: id(),
      kind: chargeOut.shape.kind,
      status: chargeOut.shape.status,
      amountCents: queryCents(),
      dueOn: date(),
      workOrderId: id(),
    }),
    answer: pageOut(chargeOut),
    run: (ctx, { query }) => listCharges(ctx, query),
  }),
  route('POST /charges', {
    summary: 'Add a manual charge',
    access: 'landlord',
    body: chargeInput,
    status: 201,
    answer: chargeOut,
    run: (ctx, { body }) => addCharge(ctx, body),
  }),
  route('GET /charges/:id', {
    summary: 'Read a charge',
    answer: chargeOut,
    run: (ctx, { params }) => getCharge(ctx, params.id),
  }),
  route('POST /charges/:id/void', {
    summary: 'Void a charge with nothing paid or pending on it',
    access: 'landlord',
    answer: chargeOut,
    run: (ctx, { params }) => voidCharge(ctx, params.id),
  }),
  route('POST /charges/:id/credits', {
    summary: 'Credit a concession or a write-off',
    access: 'landlord',
    body: creditInput,
    answer: chargeOut,
    run: (ctx, { params, body }) => creditCharge(ctx, params.id, body),
  }),
  route('GET /payments', {
    summary: 'List payments, latest first',
    query: listQuery({
      leaseId: id(),
      chargeId: id().describe('An id among `chargeIds`.'),
      payerId: id(),
      amountCents: queryCents(),
      paidOn: date(),
      processorRef: anyLine(),
      method: paymentOut.shape.method,
      status: paymentOut.shape.status,
    }),
    answer: pageOut(paymentOut),
    run: (ctx, { query }) => listPayments(ctx, query),
  }),
  route('GET /payments/:id', {
    summary: 'Read a payment',
    answer: paymentOut,
    run: (ctx, { params }) => getPayment(ctx, params.id),
  }),
  route('POST /payments/:id/reverse', {
    summary: 'Undo a mistyped offline payment, or mark it bounced',
    access: 'landlord',
    body: reversalInput,
    answer: paymentOut,
    run: (ctx, { params, body }) => reversePayment(ctx, params.id, body),
  }),
];
