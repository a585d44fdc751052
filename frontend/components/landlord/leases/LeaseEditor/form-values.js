// Conversions between a lease and the editor's form values, whose `lateFeeType` may be `none`.
import { laterOf, plusDays, plusMonths } from '@gablebook/rules/calendar.js';
import { presetBillFrom } from '@gablebook/rules/rent-schedule.js';
import { toFormFile } from '@/services/file-picker';

const DEFAULT_GRACE_DAYS = 5;
const DEFAULT_TERM_MONTHS = 12;
const NO_LATE_FEE_VALUES = { lateFeeType: 'none', lateFeeValue: null };
const NO_LATE_FEE_INPUT = { lateFeeType: 'flat', lateFeeValue: 0 };

export const getDefaultEndOn = (startOn) => plusDays(plusMonths(startOn, DEFAULT_TERM_MONTHS), -1);

export const getNewLeaseValues = ({ unit, tenant, rentCents, startOn, today }) => ({
  propertyId: unit?.propertyId ?? null,
  unitId: unit?.id ?? null,
  tenants: [tenant],
  startOn: startOn ?? null,
  endOn: startOn ? getDefaultEndOn(startOn) : null,
  billFrom: startOn ? presetBillFrom(startOn, today) : null,
  monthToMonth: false,
  rentCents: rentCents ?? unit?.rentCents ?? null,
  dueDay: 1,
  prorate: true,
  depositCents: unit?.depositCents ?? null,
  depositHeld: false,
  ...NO_LATE_FEE_VALUES,
  graceDays: DEFAULT_GRACE_DAYS,
  terms: '',
  fileId: null,
});

export const toFormValues = (lease) => ({
  ...lease,
  ...(lease.lateFeeValue === 0 && NO_LATE_FEE_VALUES),
  tenants: lease.tenants.map(({ name, email }) => ({ name, email })),
  fileId: toFormFile(lease.fileUrl),
});

/** Returns the first day after the term of `lease` that has no rent charged for it yet. */
function getRenewalStart(lease, { charges, nextRent }) {
  if (lease.monthToMonth) return laterOf(nextRent.periodStart, plusDays(lease.endOn, 1));
  const chargedThrough = charges
    .filter(({ status, periodStart }) => status !== 'void' && periodStart <= lease.endOn)
    .map(({ periodEnd }) => periodEnd)
    .reduce(laterOf, lease.endOn);
  return plusDays(chargedThrough, 1);
}

/** The PDF is left out, because it states the dates and the rent of the old term. */
export function getRenewalValues({ id, ...lease }, ledger) {
  const startOn = getRenewalStart(lease, ledger);
  return {
    ...toFormValues(lease),
    previousLeaseId: id,
    startOn,
    endOn: getDefaultEndOn(startOn),
    billFrom: null,
    depositHeld: false,
    fileId: null,
  };
}

export const toLeaseInput = (values) => ({
  ...values,
  ...(values.lateFeeType === 'none' && NO_LATE_FEE_INPUT),
  ...(values.previousLeaseId && { billFrom: values.startOn }),
  depositCents: values.depositCents ?? 0,
  graceDays: values.graceDays ?? 0,
});

/** Returns `changes` with the fields of `input` that have a meaning only together with a changed one. */
export function addDependentFields(changes, { billFrom, lateFeeType, lateFeeValue }) {
  return {
    ...changes,
    ...('startOn' in changes && { billFrom }),
    ...(('lateFeeType' in changes || 'lateFeeValue' in changes) && { lateFeeType, lateFeeValue }),
  };
}
