export const applicationParts = [];
