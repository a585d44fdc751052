import { defineMutation } from '../define-endpoint';

export const setCreditReporting = defineMutation('PUT /leases/:id/credit-reporting');
