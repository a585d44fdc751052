import { createLog } from '../backend/log.js';

const serializers = { err: ({ name, code, stack }) => ({ name, code, stack }) };

/** Like `createLog`, but each error's `stack` includes its message, which production omits. */
export const createDevelopmentLog = (level, destination) =>
  createLog(level, destination).child({}, { serializers });
