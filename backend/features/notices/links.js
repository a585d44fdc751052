// The screen paths that are used both to create notices and to find them again.

export const getApplicationPath = (id) => `/applications/${id}`;
export const getThreadPath = (leaseId) => `/threads/${leaseId}`;
export const getWorkOrderPath = (id) => `/work-orders/${id}`;
