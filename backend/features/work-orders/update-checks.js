import {
  REOPEN_DAYS,
  canTenantCancel,
  canTenantReopen,
  isActiveStatus,
} from '@gablebook/rules/work-orders/order.js';
import { findVisitErrors } from '@gablebook/rules/work-orders/visit.js';
import { invalid, refused, wrongRole } from '../../http/refusals.js';

const TENANT_FIELDS = ['status', 'entryPermitted', 'entryNote'];

/** Checks all of `input`, changed or not, so that a tenant cannot probe a hidden field's value. */
export function checkTenantChanges(order, input) {
  const hasLandlordField = Object.keys(input).some(
    (field) => input[field] !== undefined && !TENANT_FIELDS.includes(field),
  );
  if (hasLandlordField) throw wrongRole('landlord');
  if (order.hasLeaseEnded && ('entryPermitted' in input || 'entryNote' in input))
    throw refused(
      'lease_not_active',
      'Entry details can be changed only while the lease is active.',
    );
  if (input.status && input.status !== order.status) checkTenantTransition(order, input.status);
}

function checkTenantTransition(order, status) {
  if (status !== 'cancelled' && status !== 'open') throw wrongRole('landlord');
  if (status === 'cancelled' && !canTenantCancel(order)) {
    throw refused(
      'cannot_cancel',
      'You can cancel only your own request, before work starts. Add a comment to tell your landlord.',
    );
  }
  if (status === 'open' && !canTenantReopen(order, order.today)) {
    throw refused(
      'cannot_reopen',
      `A repair can be reopened for ${REOPEN_DAYS} days after it is completed. Report the problem again.`,
    );
  }
}

export function checkLandlordChanges(updatedOrder, changes) {
  if (changes.description && updatedOrder.creatorRole === 'tenant') {
    throw refused(
      'tenant_description',
      "The tenant's description stays as they wrote it. Change the title, or add a comment.",
      'description',
    );
  }
  if (changes.holdReason && !isActiveStatus(updatedOrder.status))
    throw refused(
      'order_closed',
      'Only open or in-progress work can be put on hold.',
      'holdReason',
    );
  if (changes.vendorPhone && !updatedOrder.vendorName)
    throw invalid({ vendorName: "Enter the vendor's name." });
  if (changes.visitOn && changes.visitOn < updatedOrder.today)
    throw invalid({ visitOn: "The visit can't be in the past." });
  const visitErrors = findVisitErrors(updatedOrder);
  if (visitErrors) throw invalid(visitErrors);
}

/** Optimistic concurrency per field: edits to different fields never conflict. */
export function checkExpectedValues(order, changes, expected) {
  const hasConflict = Object.keys(changes).some(
    (field) => field in expected && expected[field] !== order[field],
  );
  if (hasConflict) {
    throw refused(
      'edit_conflict',
      'Someone else has just changed this, so your change was not saved. Check theirs, then try again.',
    );
  }
}
