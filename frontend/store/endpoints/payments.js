import { defineFullListQuery, defineMutation, defineQuery } from '../define-endpoint';

export const getPayment = defineQuery('/payments/:id');
export const createPayment = defineMutation('POST /payments');
export const listAllPaymentMethods = defineFullListQuery('/payment-methods');
export const startMethodSetup = defineMutation('POST /payment-methods/setup');
export const removePaymentMethod = defineMutation('DELETE /payment-methods/:id');
export const setAutopay = defineMutation('PUT /leases/:id/autopay');
