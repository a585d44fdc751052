import * as z from 'zod';
import { plusMonths } from '../calendar.js';
import { LIMITS } from '../limits.js';
import { MAX_CENTS, MIN_PAYMENT_CENTS } from '../money.js';
import { documentContent } from './documents.js';
import {
  cents,
  date,
  email,
  flag,
  id,
  line,
  oneOf,
  optional,
  pastedCode,
  wholeNumber,
} from './fields.js';

export const LEASE_STATUSES = ['draft', 'sent', 'active', 'ended'];
export const LATE_FEE_TYPES = ['flat', 'percent'];

const NO_TENANT = 'Add at least one tenant.';
const LATE_FEE = 'Enter the fee as an amount or a whole percent.';

export const leaseFields = z.object({
  unitId: id('Choose a unit.'),
  tenants: z
    .array(
      z.object({ name: line("Enter the tenant's name."), email: optional(email()) }),
      NO_TENANT,
    )
    .min(1, NO_TENANT)
    .max(LIMITS.tenantsPerLease, `A lease can have at most ${LIMITS.tenantsPerLease} tenants.`),
  startOn: date(),
  endOn: date(),
  rentCents: cents(MIN_PAYMENT_CENTS),
  dueDay: wholeNumber(1, 28),
  depositCents: cents(0),
  graceDays: wholeNumber(0, 60).optional(),
  lateFeeType: oneOf(LATE_FEE_TYPES).nullish(),
  lateFeeValue: z.int(LATE_FEE).min(0, LATE_FEE).max(MAX_CENTS, LATE_FEE).nullish(),
  prorate: flag().optional(),
  billFrom: optional(date()),
  depositHeld: flag().optional(),
  monthToMonth: flag().optional(),
  previousLeaseId: optional(id()),
  ...documentContent,
});

export const leaseInput = leaseFields.superRefine((lease, context) => {
  const report = (path, message) => context.addIssue({ code: 'custom', path, message });
  if (lease.endOn < lease.startOn) report(['endOn'], "The lease can't end before it starts.");
  if (lease.endOn > plusMonths(lease.startOn, LIMITS.leaseYears * 12)) {
    report(['endOn'], `A lease can run for at most ${LIMITS.leaseYears} years.`);
  }
  if (lease.lateFeeValue && !lease.lateFeeType) report(['lateFeeType'], 'Choose flat or percent.');
  if (lease.lateFeeType === 'percent' && lease.lateFeeValue > 100) {
    report(['lateFeeValue'], "A late fee can't be more than 100% of the rent.");
  }
  lease.tenants.forEach((tenant, index) => {
    if (tenant.email && lease.tenants.findIndex((other) => other.email === tenant.email) < index) {
      report(['tenants', index, 'email'], 'Each tenant needs an e-mail address of their own.');
    }
  });
});

export const inviteCodeInput = z.object({
  code: pastedCode(/^[A-Z0-9]{8}$/, 'An invite code has eight letters and digits.'),
});

export const paperSigningInput = z.object({
  fileId: id('Add the signed copy.'),
  signedOn: date(),
  ...leaseFields.pick({ billFrom: true, depositHeld: true }).shape,
  arrearsCents: optional(cents(0)).describe('Unpaid rent that was due before `billFrom`.'),
  arrearsDueOn: optional(date()),
  sendInvites: flag().optional().describe('Invites each tenant who has an e-mail address.'),
});

export const leaseEndInput = z.object({
  endOn: date(),
  creditUnusedDays: flag()
    .optional()
    .describe(
      'Credits the days after `endOn` in a period already charged, as far as it is unpaid.',
    ),
});

export const inviteInput = z.object({
  leaseId: id('Choose a lease.'),
  partyId: id('Choose a tenant.').describe("The id of an item of the lease's `tenants`."),
  email: email(),
});
