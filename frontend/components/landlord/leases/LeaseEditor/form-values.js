// Conversions between a lease and the editor's form values, whose `lateFeeType` may be `none`.
import { toFormFile } from '@/services/file-picker';

const DEFAULT_GRACE_DAYS = 5;
const NO_LATE_FEE_VALUES = { lateFeeType: 'none', lateFeeValue: null };
const NO_LATE_FEE_INPUT = { lateFeeType: 'flat', lateFeeValue: 0 };

export const getNewLeaseValues = (unit, tenant) => ({
  unitId: unit?.id ?? null,
  tenants: [tenant],
  startOn: null,
  endOn: null,
  billFrom: null,
  monthToMonth: false,
  rentCents: unit?.rentCents ?? null,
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

export const toLeaseInput = (values) => ({
  ...values,
  ...(values.lateFeeType === 'none' && NO_LATE_FEE_INPUT),
  depositCents: values.depositCents ?? 0,
  graceDays: values.graceDays ?? 0,
});
