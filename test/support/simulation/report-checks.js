import assert from 'node:assert/strict';
import { assertFields } from '../assert-fields.js';
import { fetchReport, splitCsvLines } from '../reports.js';
import { checkLedger, checkTotals } from './ledger-checks.js';
import {
  getCreditedCents,
  getPaidCents,
  getPendingCents,
  getUnpaidCents,
  sumBy,
  sumDueCents,
} from './tally/charges.js';
import { addDays, addMonths, countDaysBetween, getMonth } from './tally/dates.js';
import { getHeldCents } from './tally/deposits.js';
import { listUnchargedRents } from './tally/leases.js';
import { listIncome } from './tally/payments.js';
import { getLastDay } from './tally/rent.js';

const listCharges = (leases) =>
  leases.flatMap(({ charges }) => charges).filter(({ isVoid }) => !isVoid);

/** Compares every ledger, and both roles' Home, with the tally. The schedule must have run. */
export async function checkToday(simulation) {
  for (const lease of simulation.leases) await checkLedger(simulation, lease);
  await checkLandlordHome(simulation);
  for (const { tenant } of simulation.units) await checkTenantHome(simulation, tenant);
}

/** Compares each report and its CSV with the tally, for `filters`: `{from, to, propertyId?}`. */
export async function checkReports({ landlord, units, leases }, filters) {
  const isInScope = (unit) => !filters.propertyId || unit.propertyId === filters.propertyId;
  const scope = {
    landlord,
    filters,
    units: units.filter(isInScope),
    leases: leases.filter(({ unit }) => isInScope(unit)),
  };
  await Promise.all([checkRentRoll(scope), checkDelinquency(scope), checkIncome(scope)]);
}

async function checkLandlordHome({ landlord, leases, today }) {
  const isDueThisMonth = ({ dueOn }) => getMonth(dueOn) === getMonth(today);
  const charges = listCharges(leases);
  const rents = charges.filter((charge) => charge.kind === 'rent' && isDueThisMonth(charge));
  const unchargedRents = leases
    .flatMap((lease) => listUnchargedRents(lease, addMonths(today, 1)))
    .filter(isDueThisMonth);
  assertFields(await landlord.get('/home'), {
    rentDueCents:
      sumBy([...rents, ...unchargedRents], ({ amountCents }) => amountCents) -
      sumBy(rents, (rent) => getCreditedCents(rent, today)),
    rentCollectedCents: sumBy(rents, getPaidCents),
    rentPendingCents: sumBy(rents, getPendingCents),
    rentOverdueCents: sumDueCents(
      rents.filter(({ dueOn }) => dueOn < today),
      today,
    ),
    totalOverdueCents: sumDueCents(
      charges.filter(({ dueOn }) => dueOn < today),
      today,
    ),
  });
}

async function checkTenantHome({ server, leases, today }, tenant) {
  const home = await (await server.signIn(tenant.email)).get('/home');
  for (const lease of leases.filter(({ unit }) => unit.tenant === tenant)) {
    const totals = home.leases.find(({ id }) => id === lease.id);
    checkTotals(totals, lease, today);
  }
}

/** Returns the sum in cents of a CSV's `column`, over the rows that `isIncluded`. */
async function sumCsvColumn(landlord, path, filters, column, isIncluded = () => true) {
  const body = await landlord.get(`${path}?${new URLSearchParams(filters)}`);
  // No text in the simulation has a comma, so no cell is quoted.
  const [header, ...lines] = splitCsvLines(body).map((line) => line.split(','));
  const rows = lines.map((cells) =>
    Object.fromEntries(header.map((title, index) => [title, cells[index]])),
  );
  return sumBy(rows.filter(isIncluded), (row) => Number(row[column].replace('.', '')));
}

async function checkRentRoll({ landlord, filters, units, leases }) {
  const { from, to } = filters;
  const { rows } = await fetchReport(landlord, 'rent-roll', filters);
  assert.equal(rows.length, units.length);
  for (const row of rows) {
    const unitLeases = leases.filter(({ unit }) => unit.id === row.unitId);
    const lease = unitLeases.find((other) => other.startOn <= to && to <= getLastDay(other));
    const otherLeases = unitLeases.filter((other) => other !== lease);
    const charges = listCharges(unitLeases).filter(({ dueOn }) => dueOn >= from && dueOn <= to);
    const chargedCents = sumBy(
      charges,
      (charge) => charge.amountCents - getCreditedCents(charge, to),
    );
    assertFields(row, {
      leaseId: lease?.id ?? null,
      rentCents: lease?.rentCents ?? 0,
      depositHeldCents: lease ? getHeldCents(lease, to) : 0,
      otherDepositHeldCents: sumBy(otherLeases, (other) => getHeldCents(other, to)),
      balanceCents: sumDueCents(lease?.charges ?? [], to),
      otherBalanceCents: sumDueCents(listCharges(otherLeases), to),
      chargedCents,
      collectedCents: chargedCents - sumDueCents(charges, to),
    });
  }
  assert.equal(
    await sumCsvColumn(landlord, '/reports/rent-roll.csv', filters, 'Balance'),
    sumBy(rows, ({ balanceCents }) => balanceCents),
  );
}

function computeDelinquencyRow(lease, asOf) {
  const debts = lease.charges
    .map((charge) => ({
      age: countDaysBetween(charge.dueOn, asOf),
      cents: getUnpaidCents(charge, asOf),
    }))
    .filter(({ age, cents }) => age > 0 && cents > 0);
  const sumAged = (minAge, maxAge) =>
    sumBy(debts, ({ age, cents }) => (age >= minAge && age <= maxAge ? cents : 0));
  return {
    leaseId: lease.id,
    daysLate: Math.max(...debts.map(({ age }) => age)),
    days1To30Cents: sumAged(1, 30),
    days31To60Cents: sumAged(31, 60),
    days61To90Cents: sumAged(61, 90),
    over90Cents: sumAged(91, Infinity),
    totalCents: sumAged(1, Infinity),
  };
}

async function checkDelinquency({ landlord, filters: { from, ...filters }, leases }) {
  const expectedRows = leases
    .map((lease) => computeDelinquencyRow(lease, filters.to))
    .filter(({ totalCents }) => totalCents > 0);
  const { rows } = await fetchReport(landlord, 'delinquency', filters);
  assert.equal(rows.length, expectedRows.length);
  for (const expectedRow of expectedRows) {
    const row = rows.find(({ leaseId }) => leaseId === expectedRow.leaseId);
    assertFields(row, expectedRow);
  }
  assert.equal(
    await sumCsvColumn(landlord, '/reports/delinquency.csv', filters, 'Total'),
    sumBy(expectedRows, ({ totalCents }) => totalCents),
  );
}

/** Income is the payments, less their returns and less the deposits. */
async function checkIncome({ landlord, filters, leases }) {
  const entries = leases
    .flatMap(listIncome)
    .filter(({ date }) => date >= filters.from && date <= filters.to);
  const earnings = entries.filter(({ category }) => category !== 'security_deposit');
  const incomeCents = sumBy(earnings, ({ cents }) => cents);

  const { totals, months, categories } = await fetchReport(landlord, 'income-expense', filters);
  assert.equal(totals.incomeCents, incomeCents);
  for (const { month, incomeCents: actualCents } of months) {
    const monthEarnings = earnings.filter(({ date }) => getMonth(date) === month);
    assert.equal(
      actualCents,
      sumBy(monthEarnings, ({ cents }) => cents),
    );
  }
  for (const category of new Set([...entries, ...categories].map((row) => row.category))) {
    assert.equal(
      categories.find((row) => row.category === category)?.amountCents ?? 0,
      sumBy(entries, (entry) => (entry.category === category ? entry.cents : 0)),
    );
  }
  const isInNetIncome = (row) => row['In net income'] === 'Yes';
  for (const path of ['/reports/income-expense.csv', '/transactions.csv'])
    assert.equal(await sumCsvColumn(landlord, path, filters, 'Amount', isInNetIncome), incomeCents);
}

/** Returns the filters of `rangeDayCount` days that end `daysBack` days before `today`. */
export function createPastRange(today, daysBack, rangeDayCount) {
  const to = addDays(today, -daysBack);
  return { from: addDays(to, -rangeDayCount), to };
}
