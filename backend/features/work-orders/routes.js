export const workOrderRoutes = [];
