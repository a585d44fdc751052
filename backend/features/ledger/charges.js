import { plusDays } from '@gablebook/rules/calendar.js';
import { formatDate } from '@gablebook/rules/date-text.js';
import {
  CHARGE_NOTICE_DAYS,
  EARLY_RENT_DAYS,
  hasMoneyOnIt,
  isVoid,
  unreservedCents,
} from '@gablebook/rules/ledger/charge.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { refused } from '../../http/refusals.js';
import { lockLease } from '../leases/queries.js';
import { changeLedger } from './change.js';
import { enterCharge, enterCredit, enterVoid } from './entries.js';
import { notifyChargeAdded, notifyChargeCredited, notifyChargeVoided } from './notices.js';
import { getCharge } from './queries.js';
import { enterRent, findNextRent } from './rents.js';

export async function addCharge(ctx, { leaseId, dueOn, ...fields }) {
  const lease = await lockLease(ctx, leaseId);
  const charge = await changeLedger(ctx, lease, (ledger) =>
    enterCharge(ledger, { ...fields, dueOn: dueOn ?? plusDays(ledger.today, CHARGE_NOTICE_DAYS) }),
  );
  await notifyChargeAdded(ctx, lease, charge);
  return getCharge(ctx, charge.id);
}

export function enterNextRent(ledger) {
  const rent = findNextRent(ledger);
  if (!rent) {
    throw refused(
      'no_more_rent',
      'All rent of this lease is already charged. Later rent belongs to its renewal.',
    );
  }
  return enterRent(ledger, rent);
}

export async function createNextRent(ctx, leaseId) {
  const charge = await changeLedger(ctx, await lockLease(ctx, leaseId), (ledger) => {
    const rent = enterNextRent(ledger);
    const opensOn = plusDays(rent.dueOn, -EARLY_RENT_DAYS);
    if (ctx.user.role === 'tenant' && ledger.today < opensOn) {
      throw refused('too_early', `The next rent can be paid from ${formatDate(opensOn)}.`);
    }
    return rent;
  });
  return getCharge(ctx, charge.id);
}

export async function voidCharge(ctx, id) {
  const { lease, charge: voidedCharge } = await changeCharge(ctx, id, (ledger, charge) => {
    if (hasMoneyOnIt(charge)) {
      throw refused(
        'charge_has_payments',
        'Money is paid or pending on this charge. Credit the rest, or undo the payment first.',
      );
    }
    enterVoid(ledger, charge, 'by_landlord');
  });
  await notifyChargeVoided(ctx, lease, voidedCharge);
  return voidedCharge;
}

export async function creditCharge(ctx, id, credit) {
  const { lease, charge: creditedCharge } = await changeCharge(ctx, id, (ledger, charge) => {
    const maxCents = unreservedCents(charge);
    if (credit.amountCents > maxCents) {
      throw refused(
        'exceeds_balance',
        `A credit can be at most the ${formatMoney(maxCents)} that is neither paid nor pending.`,
        'amountCents',
      );
    }
    enterCredit(ledger, charge, credit);
  });
  await notifyChargeCredited(ctx, lease, creditedCharge, credit);
  return creditedCharge;
}

/** Runs `change(ledger, charge)` on a charge that is not void. Returns `{lease, charge}`. */
async function changeCharge(ctx, id, change) {
  const lease = await lockLease(ctx, (await getCharge(ctx, id)).leaseId);
  await changeLedger(ctx, lease, (ledger) => {
    const charge = ledger.charges.find((candidate) => candidate.id === id);
    if (isVoid(charge))
      throw refused(
        'charge_void',
        'This charge is already void. Add a new charge if it is owed after all.',
      );
    change(ledger, charge);
  });
  return { lease, charge: await getCharge(ctx, id) };
}
