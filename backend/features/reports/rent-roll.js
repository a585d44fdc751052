import { earlierOf, monthStart } from '@gablebook/rules/calendar.js';
import { groupBy, indexById } from '@gablebook/rules/lists.js';
import { sumCents } from '@gablebook/rules/money.js';
import { loadRentRollFacts } from './rent-roll-queries.js';
import { groupByAsOfDate, loadScope, resolveFilters } from './scope.js';
import { RENT_ROLL_AMOUNTS } from './shapes.js';
import { sumFields } from './totals.js';

/** Runs several queries, so `ctx.db` must be a snapshot. */
export async function getRentRoll(ctx, query) {
  const scope = await loadScope(ctx, query.propertyId);
  const filters = resolveFilters(scope, query);
  const asOf = earlierOf(filters.to, scope.today);
  const from = filters.from ?? monthStart(asOf);

  const rowGroups = [];
  for (const [date, properties] of groupByAsOfDate(scope.properties, asOf)) {
    const facts = await loadRentRollFacts(ctx, { ...filters, from, asOf: date });
    rowGroups.push(buildRows(facts, indexById(properties), date));
  }
  const rowsByProperty = groupBy(rowGroups.flat(), (row) => row.propertyId);
  const rows = scope.properties.flatMap(({ id }) => rowsByProperty.get(id) ?? []);
  return { ...filters, from, asOf, rows, totals: sumRentRollRows(rows) };
}

function buildRows(facts, propertiesById, asOf) {
  const rowsByUnit = new Map(
    facts.units.map((unit) => [
      unit.id,
      createRow(unit, propertiesById.get(unit.propertyId), asOf),
    ]),
  );
  for (const lease of facts.leases) assignLease(rowsByUnit.get(lease.unitId), lease);
  for (const { unitId, leaseId, cents } of facts.deposits) {
    const row = rowsByUnit.get(unitId);
    if (leaseId === row.leaseId) row.depositHeldCents = cents;
    else row.otherDepositHeldCents += cents;
  }
  for (const { unitId, cents } of facts.charges) addCharged(rowsByUnit.get(unitId), cents);
  for (const { unitId, cents } of facts.credits) addCharged(rowsByUnit.get(unitId), -cents);
  for (const { unitId, leaseId, cents, inRangeCents } of facts.balances) {
    const row = rowsByUnit.get(unitId);
    if (leaseId === row.leaseId) row.balanceCents = cents;
    else row.otherBalanceCents += cents;
    row.collectedCents -= inRangeCents;
  }
  for (const { unitId, leaseId } of [...facts.balances, ...facts.deposits]) {
    const row = rowsByUnit.get(unitId);
    if (leaseId === row.leaseId || row.otherLeaseIds.includes(leaseId)) continue;
    row.otherLeaseIds = [...row.otherLeaseIds, leaseId].sort();
  }
  return [...rowsByUnit.values()].filter(
    (row) => propertiesById.has(row.propertyId) && (row.status !== 'archived' || hasMoney(row)),
  );
}

function createRow(unit, property, asOf) {
  const isArchived = unit.archivedOn !== null && unit.archivedOn <= asOf;
  return {
    unitId: unit.id,
    unitLabel: unit.label,
    propertyId: unit.propertyId,
    propertyName: property?.name,
    beds: unit.beds,
    baths: unit.baths,
    status: isArchived ? 'archived' : 'vacant',
    leaseId: null,
    tenantNames: null,
    startOn: null,
    endOn: null,
    monthToMonth: false,
    endsSoon: false,
    otherLeaseIds: [],
    marketRentCents: isArchived ? 0 : unit.rentCents,
    rentCents: 0,
    depositHeldCents: 0,
    balanceCents: 0,
    otherBalanceCents: 0,
    otherDepositHeldCents: 0,
    chargedCents: 0,
    collectedCents: 0,
  };
}

function assignLease(row, lease) {
  row.status = 'occupied';
  row.leaseId = lease.id;
  row.tenantNames = lease.tenantNames;
  row.startOn = lease.startOn;
  row.endOn = lease.endOn;
  row.monthToMonth = lease.monthToMonth;
  row.endsSoon = lease.endsSoon;
  row.rentCents = lease.rentCents;
}

/** A charge counts as collected until its unpaid part is subtracted. */
function addCharged(row, cents) {
  row.chargedCents += cents;
  row.collectedCents += cents;
}

const hasMoney = (row) => row.otherLeaseIds.length > 0 || row.chargedCents > 0;

export function sumRentRollRows(rows) {
  const occupiedRows = rows.filter(({ status }) => status === 'occupied');
  const vacantRows = rows.filter(({ status }) => status === 'vacant');
  return {
    units: occupiedRows.length + vacantRows.length,
    occupied: occupiedRows.length,
    endingSoon: occupiedRows.filter(({ endsSoon }) => endsSoon).length,
    vacancyLossCents: sumCents(vacantRows, 'marketRentCents'),
    ...sumFields(rows, RENT_ROLL_AMOUNTS),
  };
}
