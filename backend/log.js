import pino from 'pino';

// Addresses hold invite codes and search words, and a database error's details hold the row.
// So a request is logged by its route's pattern, and an error by its code and stack alone.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ status: reply.statusCode }),
  err: ({ name, code, stack }) => ({ name, code, stack }),
};

export const createLog = (level, destination) => pino({ level, serializers }, destination);
