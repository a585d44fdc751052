import { defineFullListQuery, defineMutation, defineQuery } from '../define-endpoint';

export const listAllDocuments = defineFullListQuery('/documents');
export const getDocument = defineQuery('/documents/:id');
export const signDocument = defineMutation('POST /documents/:id/signatures');
export const createDocument = defineMutation('POST /documents');
export const updateDocument = defineMutation('PATCH /documents/:id');
export const deleteDocument = defineMutation('DELETE /documents/:id');
export const sendDocument = defineMutation('POST /documents/:id/send');
export const recordPaperDocument = defineMutation('POST /documents/:id/signed-on-paper');
export const voidDocument = defineMutation('POST /documents/:id/void');
