export const planListings = () => {};
