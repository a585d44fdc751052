export const planWorkOrders = () => {};
