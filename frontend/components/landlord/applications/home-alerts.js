export const getApplicationAlerts = () => [];
