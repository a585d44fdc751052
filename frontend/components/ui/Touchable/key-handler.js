/** A phone's system handles a hardware keyboard itself. */
export const createKeyHandler = () => undefined;
