export const creditRoutes = [];
