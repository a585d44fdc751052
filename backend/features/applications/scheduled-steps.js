export const applicationSteps = [];
