export const messageParts = [];
