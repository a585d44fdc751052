export const repairParts = [];
