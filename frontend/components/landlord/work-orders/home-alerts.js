export const getWorkOrderAlerts = () => [];
