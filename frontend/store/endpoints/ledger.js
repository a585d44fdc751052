import { defineMutation, defineQuery } from '../define-endpoint';

export const getLedger = defineQuery('/leases/:id/ledger');
export const createCharge = defineMutation('POST /charges');
export const voidCharge = defineMutation('POST /charges/:id/void');
export const creditCharge = defineMutation('POST /charges/:id/credits');
export const createNextRent = defineMutation('POST /leases/:id/next-rent');
export const reversePayment = defineMutation('POST /payments/:id/reverse');
export const getSettlementPreview = defineQuery('/leases/:id/deposit-settlement/preview', {
  cached: false,
});
export const settleDeposit = defineMutation('POST /leases/:id/deposit-settlement');
export const undoSettlement = defineMutation('DELETE /leases/:id/deposit-settlement');
