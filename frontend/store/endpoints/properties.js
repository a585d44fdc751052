import {
  defineFullListQuery,
  defineMutation,
  definePagedQuery,
  defineQuery,
} from '../define-endpoint';

export const listProperties = definePagedQuery('/properties');
export const listAllProperties = defineFullListQuery('/properties');
export const getProperty = defineQuery('/properties/:id');
export const createProperty = defineMutation('POST /properties');
export const updateProperty = defineMutation('PATCH /properties/:id');
export const deleteProperty = defineMutation('DELETE /properties/:id');

export const listUnits = definePagedQuery('/units');
export const listFirstUnits = defineQuery('/units');
export const listAllUnits = defineFullListQuery('/units');
export const getUnit = defineQuery('/units/:id');
export const createUnit = defineMutation('POST /units');
export const updateUnit = defineMutation('PATCH /units/:id');
export const deleteUnit = defineMutation('DELETE /units/:id');
