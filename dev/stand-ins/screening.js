export const createFakeScreeningProvider = () => undefined;
