import fc from 'fast-check';

const createInteger = (min, max) => fc.integer({ min, max });

/** An index into a list that only exists at run time, taken modulo its length. */
const index = createInteger(0, 999);

/** A share of the most that is allowed. Over 100 the server must refuse the request. */
const percent = fc.oneof(fc.constant(100), createInteger(1, 110));

const rareFlag = createInteger(0, 4).map((value) => value === 4);

const terms = fc.record({
  monthCount: createInteger(1, 6),
  extraDayCount: fc.oneof(fc.constant(0), createInteger(-20, 20)),
  rentCents: createInteger(30_000, 300_000),
  depositCents: fc.constantFrom(0, 80_000, 95_050, 120_000),
  dueDay: fc.oneof(fc.constantFrom(1, 'startDay'), createInteger(1, 28)),
  graceDays: fc.constantFrom(0, 3, 5, 10, 35),
  lateFee: fc.constantFrom(
    { lateFeeType: 'percent', lateFeeValue: 5 },
    { lateFeeType: 'flat', lateFeeValue: 7500 },
    { lateFeeType: 'flat', lateFeeValue: 0 },
  ),
  prorate: rareFlag.map((isOff) => !isOff),
  monthToMonth: rareFlag,
  depositHeld: rareFlag,
});

const newLeaseFields = { terms, startOffsetDays: createInteger(-45, 15) };

const defineStep = (type, weight, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

const defineWrite = (type, weight, fields) =>
  defineStep(type, weight, { index, isRepeated: rareFlag, ...fields });

const step = fc.oneof(
  defineStep('advanceClock', 20, {
    dayCount: fc.oneof(createInteger(1, 4), createInteger(1, 12), createInteger(1, 35)),
    scheduleRunCount: createInteger(0, 2),
  }),
  defineStep('checkReports', 3, {
    index,
    daysBack: createInteger(0, 120),
    rangeDayCount: createInteger(0, 120),
    isFiltered: rareFlag,
  }),
  defineStep('sendCallbacks', 12, {
    index,
    statuses: fc.oneof(
      fc.constant(['succeeded']),
      fc.array(fc.constantFrom('succeeded', 'failed', 'refunded'), { minLength: 1, maxLength: 3 }),
    ),
  }),
  defineStep('enableAutopay', 1, { index }),
  defineWrite('payOnline', 10, { percent }),
  defineWrite('recordPayment', 16, {
    percent,
    daysBack: fc.oneof(fc.constant(0), createInteger(1, 45)),
    chargeIndex: fc.option(index, { freq: 2 }),
    withNextRent: rareFlag,
  }),
  defineWrite('reversePayment', 6, { reason: fc.constantFrom('mistake', 'bounced', 'refunded') }),
  defineWrite('addCharge', 4, {
    kind: fc.constantFrom('other', 'rent', 'late_fee', 'deposit'),
    amountCents: createInteger(1, 50_000),
    dueOffsetDays: createInteger(-40, 15),
  }),
  defineWrite('creditCharge', 5, { percent }),
  defineWrite('voidCharge', 3),
  defineWrite('createNextRent', 3, { isTenant: fc.boolean() }),
  defineWrite('endLease', 3, {
    endOffsetDays: createInteger(-30, 30),
    creditUnusedDays: fc.boolean(),
  }),
  defineWrite('continueMonthToMonth', 1),
  defineWrite('renewLease', 4, { terms, gapDays: fc.oneof(fc.constant(0), createInteger(-40, 9)) }),
  defineWrite('startLease', 1, newLeaseFields),
  defineWrite('settleDeposit', 4, { percent }),
  defineStep('undoSettlement', 2, { index }),
);

/** One lease for each of two units, and about six months of steps. */
export const scenarioArbitrary = fc.noBias(
  fc.record({
    firstLeases: fc.array(fc.record(newLeaseFields), { minLength: 2, maxLength: 2 }),
    steps: fc.array(step, { minLength: 100, maxLength: 100 }),
  }),
);
