import { defineMutation, definePagedQuery, defineQuery } from '../define-endpoint';

export const listEntries = definePagedQuery('/transactions');
export const getEntry = defineQuery('/transactions/:id');
export const createEntry = defineMutation('POST /transactions');
export const updateEntry = defineMutation('PATCH /transactions/:id');
export const deleteEntry = defineMutation('DELETE /transactions/:id');
