import { randomUUID } from 'node:crypto';
import { laterOf, plusMonths } from '@gablebook/rules/calendar.js';
import { leaseInput } from '@gablebook/rules/inputs/leases.js';
import { LIMITS } from '@gablebook/rules/limits.js';
import { presetBillFrom } from '@gablebook/rules/rent-schedule.js';
import { lockLandlord } from '../../db/locks.js';
import { sql } from '../../db/sql.js';
import { checked, invalid, refused } from '../../http/refusals.js';
import { detachDocumentFiles } from '../documents/documents.js';
import { attachFiles, detachFiles, setAudience } from '../media/attachments.js';
import { getThreadPath } from '../notices/links.js';
import { getUnit } from '../properties/units.js';
import { getLease, lockLease } from './queries.js';
import { saveTenants } from './tenants.js';

export async function draftLease(ctx, input) {
  await lockLandlord(ctx.db, ctx.user.id);
  return saveDraft(ctx, { id: randomUUID(), tenants: [], createdAt: ctx.now }, input);
}

export async function changeDraft(ctx, id, changes) {
  const draft = await lockDraft(ctx, id);
  // The first day to bill was chosen for the old start, so a new start presets it again.
  const billFrom = changes.startOn && changes.startOn !== draft.startOn ? null : draft.billFrom;
  return saveDraft(ctx, draft, checked(leaseInput, { ...draft, billFrom, ...changes }));
}

export async function deleteDraft(ctx, id) {
  await lockDraft(ctx, id);
  await discardUnsignedLease(ctx, id);
}

/** Deletes a lease that was never activated. Its invites, documents and messages cascade. */
export async function discardUnsignedLease(ctx, id) {
  await detachFiles(ctx, id);
  await detachDocumentFiles(ctx, sql`d.lease_id = ${id}`);
  await discardMessageContent(ctx, id);
  await setAudience(ctx, id, []);
  await ctx.db.run(sql`delete from leases where id = ${id}`);
}

/** Detaches the photos of the lease's messages, and deletes the notices that quote their text. */
async function discardMessageContent(ctx, leaseId) {
  const messages = await ctx.db.all(
    sql`select id from messages where lease_id = ${leaseId} and photo_id is not null`,
  );
  for (const { id } of messages) await detachFiles(ctx, id);
  await ctx.db.run(sql`
    delete from notices where link = ${getThreadPath(leaseId)} and user_id in (
      select r.recipient_id from messages m join message_recipients r on r.message_id = m.id
      where m.lease_id = ${leaseId})`);
}

export async function lockDraft(ctx, id) {
  const lease = await lockLease(ctx, id);
  if (lease.status === 'draft') return lease;
  const advice =
    lease.status === 'sent'
      ? 'is out for signing. Void its document to change it'
      : 'is signed. End it or renew it instead';
  throw refused('not_a_draft', `This lease ${advice}.`);
}

async function saveDraft(ctx, draft, input) {
  const { id } = draft;
  const unit = await getUnit(ctx, input.unitId);
  const previous = input.previousLeaseId ? await leaseToRenew(ctx, input) : null;
  await attachFiles(ctx, {
    holderId: id,
    fileIds: [input.fileId],
    audienceIds: [ctx.user.id],
    field: 'fileId',
  });
  await ctx.db.saveMany('leases', [
    {
      id,
      ownerId: ctx.user.id,
      propertyId: unit.propertyId,
      unitId: unit.id,
      previousLeaseId: previous?.id ?? null,
      tenancyId: previous?.tenancyId ?? id,
      status: 'draft',
      billFrom: previous ? input.startOn : firstDayToBill(input, unit.today),
      createdAt: draft.createdAt,
      ...termsWithPresets(input),
    },
  ]);
  await saveTenants(ctx, draft, input.tenants, previous);
  return getLease(ctx, id);
}

const termsWithPresets = (input) => ({
  tenantNames: input.tenants.map(({ name }) => name).join(', '),
  startOn: input.startOn,
  endOn: input.endOn,
  monthToMonth: input.monthToMonth ?? false,
  rentCents: input.rentCents,
  dueDay: input.dueDay,
  prorate: input.prorate ?? true,
  depositCents: input.depositCents,
  depositHeld: input.depositHeld ?? false,
  graceDays: input.graceDays ?? 0,
  lateFeeType: input.lateFeeType ?? 'flat',
  lateFeeValue: input.lateFeeValue ?? 0,
  terms: input.terms ?? null,
  fileId: input.fileId ?? null,
});

function firstDayToBill({ startOn, billFrom }, today) {
  const firstDay = laterOf(billFrom ?? presetBillFrom(startOn, today), startOn);
  if (firstDay < plusMonths(today, -12 * LIMITS.backBilledYears)) {
    throw invalid({
      billFrom: `Rent can be billed at most ${LIMITS.backBilledYears} years back. Add older arrears as a charge.`,
    });
  }
  return firstDay;
}

async function leaseToRenew(ctx, { previousLeaseId, unitId, startOn }) {
  const previous = await getLease(ctx, previousLeaseId);
  if (!previous.activatedOn)
    throw refused('not_signed', 'Only a signed lease can be renewed.', 'previousLeaseId');
  if (previous.unitId !== unitId) {
    throw refused(
      'other_unit',
      'A renewal is for the same unit. Start a new lease for another one.',
      'unitId',
    );
  }
  if (startOn <= previous.startOn) {
    throw refused(
      'starts_too_early',
      'A renewal must start after the lease that it renews.',
      'startOn',
    );
  }
  return previous;
}
