export const transferOpenWorkOrders = async () => {};
