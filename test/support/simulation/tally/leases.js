import { runAutopay, transferAutopay } from './autopay.js';
import {
  addCharge,
  getPayableCents,
  getUnpaidCents,
  hasPayments,
  reduceCharge,
  sumBy,
} from './charges.js';
import { NO_END, addDays, addMonths, getEarliest, getLatest } from './dates.js';
import { getNetDepositCents, listDepositCharges } from './deposits.js';
import { findFeeDate, getFeeCents } from './late-fees.js';
import { getLastDay, listRents } from './rent.js';

/** Returns the tally of a lease activated `today`, which renews `previous` if that is given. */
export function createLease(terms, previous, today) {
  const chain = previous?.chain ?? [];
  const carriedCents =
    getNetDepositCents(chain, NO_END) +
    sumBy(listDepositCharges(chain), (charge) => getUnpaidCents(charge, today));
  const newDepositCents = Math.max(0, terms.depositCents - Math.max(0, carriedCents));
  const isBilledFromStart = previous || terms.startOn >= addMonths(today, -1);
  const lease = {
    ...terms,
    billFrom: isBilledFromStart ? terms.startOn : today,
    activatedOn: today,
    termSetOn: today,
    alreadyHeldCents: terms.depositHeld ? newDepositCents : 0,
    chain,
    charges: [],
    payments: [],
    settlements: [],
  };
  chain.push(lease);
  if (previous) {
    previous.renewal = lease;
    endLease(previous, getEarliest(getLastDay(previous), addDays(lease.startOn, -1)), today);
  }
  if (newDepositCents > 0 && !terms.depositHeld) {
    const dueOn = getLatest(lease.startOn, today);
    addCharge(lease, { kind: 'deposit', amountCents: newDepositCents, dueOn });
  }
  return lease;
}

export function endLease(lease, endOn, today) {
  if (endOn < getLastDay(lease)) lease.termSetOn = today;
  Object.assign(lease, { endOn, monthToMonth: false });
}

export const addRent = (lease, rent) =>
  addCharge(lease, { kind: 'rent', knownOn: lease.termSetOn, ...rent });

export const listRentCharges = (lease) => lease.charges.filter(({ days }) => days);

export const isAfterEnd = (lease, rent) => rent.days[0] > getLastDay(lease);

export const isRentOwed = (lease, rent) => !rent.isVoid && !isAfterEnd(lease, rent);

export function listUnchargedRents(lease, throughDate) {
  const lastChargedStart = listRentCharges(lease).at(-1)?.days[0] ?? '';
  return listRents(lease, throughDate).filter(({ days }) => days[0] > lastChargedStart);
}

export const findNextRent = (lease, today) => listUnchargedRents(lease, addMonths(today, 18))[0];

/** Applies everything that follows from the facts by `today`, as if the schedule never missed a run. */
export function updateLease(lease, today) {
  const autopayDates = [...listRentCharges(lease), ...listUnchargedRents(lease, today)]
    .filter((rent) => isRentOwed(lease, rent))
    .map(({ dueOn }) => dueOn)
    .filter((dueOn) => dueOn >= lease.autopayFromOn && dueOn <= today);
  for (const dueOn of autopayDates) {
    updateCharges(lease, { throughDate: dueOn, today });
    runAutopay(lease, dueOn, today);
  }
  updateCharges(lease, { throughDate: today, today });
  transferAutopay(lease, today);
}

function updateCharges(lease, dates) {
  for (const rent of listUnchargedRents(lease, dates.throughDate)) addRent(lease, rent);
  for (const rent of listRentCharges(lease)) {
    if (isAfterEnd(lease, rent)) cancelRent(rent, dates.today);
  }
  for (const rent of listRentCharges(lease)) updateLateFee(lease, rent, dates);
  creditUnpaidDeposits(lease, dates);
}

function cancelRent(rent, today) {
  const cents = getPayableCents(rent, today);
  if (!hasPayments(rent)) rent.isVoid = true;
  else if (cents > 0) reduceCharge(rent, { cents, date: getEarliest(rent.dueOn, today) }, today);
}

function updateLateFee(lease, rent, { throughDate, today }) {
  const dueOn = isRentOwed(lease, rent) ? findFeeDate(lease, rent) : undefined;
  const amountCents = getFeeCents(lease, rent);
  const { fee } = rent;
  if (!fee && dueOn <= throughDate && amountCents > 0) {
    rent.fee = addCharge(lease, { kind: 'late_fee', amountCents, dueOn, rent });
  } else if (fee && !dueOn && !hasPayments(fee) && getUnpaidCents(fee, today) > 0) {
    fee.isVoid = true;
    rent.fee = null;
  }
}

/** Deposit that was settled and then reversed stays owed. The rest is credited on the last day. */
function creditUnpaidDeposits({ chain, charges }, { throughDate, today }) {
  const lastDay = getLastDay(chain.at(-1));
  if (throughDate < lastDay) return;
  let overdrawnCents = -getNetDepositCents(chain, NO_END);
  for (const charge of listDepositCharges(chain)) {
    const payableCents = getPayableCents(charge, today);
    const cents = payableCents - Math.max(0, overdrawnCents);
    if (cents > 0 && charges.includes(charge))
      reduceCharge(charge, { cents, date: lastDay }, today);
    overdrawnCents -= payableCents;
  }
}
