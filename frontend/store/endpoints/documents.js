import { defineFullListQuery, defineMutation, defineQuery } from '../define-endpoint';

export const listAllDocuments = defineFullListQuery('/documents');
export const getDocument = defineQuery('/documents/:id');
export const signDocument = defineMutation('POST /documents/:id/signatures');
