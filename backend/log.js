import pino from 'pino';

// Identifiers that Node, PostgreSQL and Nodemailer set on an error. None of them quotes a value.
const SAFE_ERROR_PROPERTIES = [
  'name',
  'code',
  'syscall',
  'table',
  'column',
  'constraint',
  'routine',
  'command',
  'responseCode',
];

/** Omits the message, in which a database, mail server or provider may quote personal data. */
function serializeError(error) {
  if (!(error instanceof Error)) return { name: typeof error };
  const isStackFrame = (line) => line.startsWith('    at ') && !error.message.includes(line);
  return {
    ...Object.fromEntries(SAFE_ERROR_PROPERTIES.map((property) => [property, error[property]])),
    stack: error.stack?.split('\n').filter(isStackFrame).join('\n'),
  };
}

const serializers = {
  // The route pattern replaces the URL, which holds invite codes, keys and search terms.
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ status: reply.statusCode }),
  err: serializeError,
};

const hooks = {
  // pino logs the error's message when a call has no message, and Fastify sometimes passes it.
  logMethod(args, method) {
    const fields = args[0] instanceof Error ? { err: args[0] } : args[0];
    const usesErrorMessage = fields?.err && [undefined, fields.err.message].includes(args[1]);
    method.apply(this, usesErrorMessage ? [fields, 'error'] : args);
  },
};

/** Returns a JSON logger. Writes to stdout are synchronous, so that a crash loses no line. */
export const createLog = (level, destination = pino.destination({ sync: true })) =>
  pino({ level, serializers, hooks }, destination);
