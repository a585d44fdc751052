import { defineMutation, definePagedQuery, defineQuery } from '../define-endpoint';

export const listWorkOrders = definePagedQuery('/work-orders');
export const getWorkOrderOverview = defineQuery('/work-orders/overview');
export const getWorkOrderSummary = defineQuery('/work-orders/summary');
export const listVendors = defineQuery('/work-orders/vendors');

export const getWorkOrder = defineQuery('/work-orders/:id');
export const createWorkOrder = defineMutation('POST /work-orders');
export const updateWorkOrder = defineMutation('PATCH /work-orders/:id');
export const completeWorkOrder = defineMutation('POST /work-orders/:id/completion');
export const confirmRepair = defineMutation('POST /work-orders/:id/confirmation');
export const createComment = defineMutation('POST /work-orders/:id/comments');

export const createCost = defineMutation('POST /work-orders/:id/costs');
export const updateCost = defineMutation('PATCH /work-orders/:id/costs/:costId');
export const deleteCost = defineMutation('DELETE /work-orders/:id/costs/:costId');
export const postCosts = defineMutation('POST /work-orders/:id/expense');
export const billTenant = defineMutation('POST /work-orders/:id/charge');
