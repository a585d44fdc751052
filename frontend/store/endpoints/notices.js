import { defineMutation, definePagedQuery } from '../define-endpoint';

export const listNotices = definePagedQuery('/notices');
export const markNoticesRead = defineMutation('POST /notices/read');
