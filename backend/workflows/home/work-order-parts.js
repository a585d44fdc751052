export const workOrderParts = [];
