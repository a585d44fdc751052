import { defineMutation, defineQuery } from '../define-endpoint';

export const getLedger = defineQuery('/leases/:id/ledger');
export const createCharge = defineMutation('POST /charges');
