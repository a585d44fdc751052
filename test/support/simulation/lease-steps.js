// Each step sends a request, and applies it to the tally if it is accepted. It returns true if so.
import { pdfWith } from '../../../dev/acting/files.js';
import { acceptInvite, addMethod } from '../../../dev/acting/steps.js';
import { checkChange, pickItem, sendWrite } from './simulation.js';
import { getPayableCents, reduceCharge } from './tally/charges.js';
import { addDays, addMonths, getDayOfMonth, getLatest } from './tally/dates.js';
import * as leases from './tally/leases.js';
import { getLastDay, listRents, prorate } from './tally/rent.js';

function buildTerms({ monthCount, extraDayCount, lateFee, dueDay, ...terms }, startOn) {
  const endOn = addDays(addMonths(startOn, monthCount), extraDayCount - 1);
  const startDay = Math.min(getDayOfMonth(startOn), 28);
  return {
    ...terms,
    ...lateFee,
    startOn,
    endOn,
    dueDay: dueDay === 'startDay' ? startDay : dueDay,
  };
}

async function activateLease(simulation, step, { unit, terms, previous, refusals }) {
  const { server, landlord, today } = simulation;
  const { id } = await landlord.post('/leases', {
    ...terms,
    unitId: unit.id,
    tenants: [unit.tenant],
    previousLeaseId: previous?.id,
  });
  const signedCopy = await landlord.upload(pdfWith(['Lease']));
  const isOverlapping = simulation.leases
    .filter((other) => other.unit === unit && other !== previous)
    .some((other) => other.startOn <= getLastDay(terms) && terms.startOn <= getLastDay(other));
  const response = await sendWrite(simulation, step, {
    path: `/leases/${id}/signed-on-paper`,
    body: { fileId: signedCopy.id, signedOn: today, sendInvites: true },
    refusals: { ...refusals, lease_overlaps: isOverlapping },
  });
  if (!response) return false;

  if (!previous) {
    const tenant = await acceptInvite(server, unit.tenant.email);
    unit.paymentMethodRef ??= await addMethod(server, tenant, 'ach');
  }
  const lease = leases.createLease({ ...terms, id, unit }, previous, today);
  simulation.leases.push(lease);
  await checkChange(simulation, lease);
  return true;
}

export function startLease(simulation, step) {
  const terms = buildTerms(step.terms, addDays(simulation.today, step.startOffsetDays));
  return activateLease(simulation, step, { unit: pickItem(simulation.units, step.index), terms });
}

export function renewLease(simulation, step) {
  const previous = pickItem(simulation.leases, step.index);
  const usualEnd = previous.monthToMonth ? addMonths(simulation.today, 1) : previous.endOn;
  const startOn = addDays(getLatest(addDays(usualEnd, step.gapDays), previous.startOn), 1);
  const isAlreadyCharged = leases
    .listRentCharges(previous)
    .some((rent) => leases.isRentOwed(previous, rent) && startOn <= rent.days.at(-1));
  return activateLease(simulation, step, {
    unit: previous.unit,
    terms: buildTerms(step.terms, startOn),
    previous,
    refusals: { already_renewed: previous.renewal, days_already_charged: isAlreadyCharged },
  });
}

export async function endLease(simulation, step) {
  const { today } = simulation;
  const lease = pickItem(simulation.leases, step.index);
  const endOn = addDays(today, step.endOffsetDays);
  const response = await sendWrite(simulation, step, {
    path: `/leases/${lease.id}/end`,
    body: { endOn, creditUnusedDays: step.creditUnusedDays },
    refusals: {
      ends_before_start: endOn < lease.startOn,
      ends_after_term: endOn > getLastDay(lease),
    },
  });
  if (!response) return false;

  if (step.creditUnusedDays) creditUnusedDays(lease, endOn, today);
  leases.endLease(lease, endOn, today);
  await checkChange(simulation, lease);
  return true;
}

function creditUnusedDays(lease, endOn, today) {
  const rent = leases.listRentCharges(lease).find(({ days }) => days.includes(endOn));
  if (!rent) return;
  const getRentThrough = (lastDay) =>
    prorate(rent.amountCents, rent.days.filter((day) => day <= lastDay).length, rent.days.length);
  const unusedCents = getRentThrough(getLastDay(lease)) - getRentThrough(endOn);
  const cents = Math.min(unusedCents, getPayableCents(rent, today));
  reduceCharge(rent, { cents, date: today }, today);
}

export async function continueMonthToMonth(simulation, step) {
  const { today } = simulation;
  const lease = pickItem(simulation.leases, step.index);
  const lastRent = leases.listRentCharges(lease).at(-1);
  const isFullPeriod = (rent) =>
    listRents({ ...lease, monthToMonth: true, billFrom: lease.startOn }, rent.days.at(-1)).some(
      ({ days }) => days.at(-1) === rent.days.at(-1),
    );
  const response = await sendWrite(simulation, step, {
    path: `/leases/${lease.id}/month-to-month`,
    refusals: {
      lease_ended: getLastDay(lease) < today,
      last_rent_charged:
        lastRent && (leases.isAfterEnd(lease, lastRent) || !isFullPeriod(lastRent)),
      lease_overlaps: simulation.leases.some(
        ({ unit, startOn }) => unit === lease.unit && startOn > lease.startOn,
      ),
    },
  });
  if (!response) return false;

  lease.monthToMonth = true;
  await checkChange(simulation, lease);
  return true;
}
