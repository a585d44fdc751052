export const workOrderSteps = [];
