import {
  defineFullListQuery,
  defineMutation,
  definePagedQuery,
  defineQuery,
} from '../define-endpoint';

export const listLeases = definePagedQuery('/leases');
export const listAllLeases = defineFullListQuery('/leases');
export const getLease = defineQuery('/leases/:id');
export const createLease = defineMutation('POST /leases');
export const updateLease = defineMutation('PATCH /leases/:id');
export const deleteLease = defineMutation('DELETE /leases/:id');
export const sendLease = defineMutation('POST /leases/:id/send');
export const activatePaperLease = defineMutation('POST /leases/:id/signed-on-paper');
export const continueMonthToMonth = defineMutation('POST /leases/:id/month-to-month');
export const endLease = defineMutation('POST /leases/:id/end');
export const createInvite = defineMutation('POST /invites');
