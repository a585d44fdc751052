export const getRepairRows = () => [];
