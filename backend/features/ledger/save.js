// The one place where ledger facts are written and everything derived from them is rebuilt:
// charges' totals, the books' income, unpaid stretches, held deposits and the next day of work.
import { unpaidStretches } from '@gablebook/rules/ledger/charge.js';
import { incomeOf } from '@gablebook/rules/ledger/income.js';
import { sql } from '../../db/sql.js';
import { queueJobs } from '../../jobs/queue.js';
import { bookPaymentIncome, unbookPayments } from '../books/payment-income.js';
import { findNextWorkDate } from './catch-up.js';
import { rebuildHeldDeposits } from './held-deposits.js';
import { findNextReminderDate } from './reminder-schedule.js';
import { findNextRent } from './rents.js';
import {
  allocationRows,
  buildPaymentRow,
  chargeRow,
  creditRows,
  depositEntryRows,
  ownerAndLease,
  placeOf,
} from './rows.js';

/** Writes what changed in any number of ledgers, once, with a fixed number of statements. */
export async function saveLedgers(ctx, ledgers) {
  const { db } = ctx;
  const changes = ledgers.map(collectChanges);
  const every = (part) => changes.flatMap((change) => change[part]);

  await db.saveMany('charges', every('charges'));
  await db.saveMany('payments', every('payments'));
  await db.insertMany('allocations', every('allocations'));
  await db.insertMany('credits', every('credits'));
  await db.insertMany('depositEntries', every('depositEntries'));
  await db.saveMany('autopays', every('autopays'));

  await unbookPayments(ctx, every('undonePaymentIds'));
  await bookPaymentIncome(ctx, every('income'));
  await replaceStretches(db, every('restretchedIds'), every('stretches'));
  await rebuildHeldDeposits(ctx, every('movedTenancyIds'));
  await db.saveMany('ledgerOutlooks', ledgers.map(buildOutlookRow));
  await queueJobs(ctx, 'sendPaymentToGateway', every('startedPaymentIds'));
}

const idsOf = (rows) => rows.map(({ id }) => id);

function collectChanges(ledger) {
  const { stored, lease } = ledger;
  const isNew = (row) => !stored.has(row.id);
  const differs = (row) =>
    isNew(row) || Object.keys(row).some((key) => row[key] !== stored.get(row.id)[key]);

  const payments = ledger.payments.filter((payment) => differs(buildPaymentRow(ledger, payment)));
  const changedPayments = new Set(payments);
  const charges = ledger.charges.filter(
    (charge) =>
      differs(chargeRow(ledger, charge)) ||
      charge.allocations.some(({ payment }) => changedPayments.has(payment)),
  );
  const depositEntries = depositEntryRows(ledger).filter(isNew);
  const depositMoved = depositEntries.length > 0 || charges.some(({ kind }) => kind === 'deposit');

  return {
    charges: charges.map((charge) => chargeRow(ledger, charge)),
    payments: payments.map((payment) => buildPaymentRow(ledger, payment)),
    allocations: allocationRows(ledger).filter(isNew),
    credits: creditRows(ledger).filter(isNew),
    depositEntries,
    autopays: ledger.autopay && differs(ledger.autopay) ? [ledger.autopay] : [],
    undonePaymentIds: idsOf(payments.filter(({ endReason }) => endReason === 'mistake')),
    startedPaymentIds: idsOf(
      payments.filter((payment) => isNew(payment) && payment.status === 'pending'),
    ),
    income: payments.flatMap((payment) => incomeRows(ledger, payment)),
    restretchedIds: idsOf(charges.filter((charge) => !isNew(charge))),
    stretches: charges.flatMap((charge) => stretchRows(ledger, charge)),
    movedTenancyIds: depositMoved ? [lease.tenancyId] : [],
  };
}

const incomeRows = (ledger, payment) =>
  incomeOf(payment, ledger.charges).map((entry) => ({
    ...entry,
    ...ownerAndLease(ledger),
    propertyId: ledger.lease.propertyId,
    paymentId: payment.id,
    note: payment.note ?? null,
  }));

const stretchRows = (ledger, charge) =>
  unpaidStretches(charge).map((stretch) => ({
    ...stretch,
    ...placeOf(ledger),
    chargeId: charge.id,
    kind: charge.kind,
    dueOn: charge.dueOn,
  }));

async function replaceStretches(db, chargeIds, stretches) {
  if (chargeIds.length > 0)
    await db.run(sql`delete from unpaid_stretches where charge_id = any(${chargeIds})`);
  await db.insertMany('unpaidStretches', stretches);
}

function buildOutlookRow(ledger) {
  const { id, ownerId, propertyId } = ledger.lease;
  const rent = findNextRent(ledger);
  return {
    id,
    ownerId,
    propertyId,
    nextWorkOn: findNextWorkDate(ledger),
    nextReminderOn: findNextReminderDate(ledger, ledger.today),
    nextRentOn: rent?.dueOn ?? null,
    nextRentCents: rent?.amountCents ?? null,
  };
}
