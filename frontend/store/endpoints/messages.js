import { defineMutation, definePagedQuery, defineQuery } from '../define-endpoint';

export const listThreads = definePagedQuery('/threads');
export const getThread = defineQuery('/threads/:leaseId');
export const getUnreadCount = defineQuery('/messages/unread-count');
export const listMessages = definePagedQuery('/leases/:leaseId/messages');
export const sendMessage = defineMutation('POST /leases/:leaseId/messages');
export const markThreadRead = defineMutation('POST /leases/:leaseId/messages/read');
