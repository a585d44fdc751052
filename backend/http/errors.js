import { LIMITS } from '@gablebook/rules/limits.js';
import { Refusal } from './refusals.js';

const megabytes = (bytes) => `${bytes / 1024 ** 2} MB`;

const FRAMEWORK_REFUSALS = {
  413: [
    'too_large',
    `That is too large. A file can be ${megabytes(LIMITS.fileBytes)}, and any other request ${megabytes(LIMITS.bodyBytes)}.`,
  ],
  415: ['wrong_type', 'Send JSON, or multipart form data for a file.'],
};

// Connection faults, and PostgreSQL's classes 08 (connection), 53 (resources) and 57 (shutdown).
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08|53|57)/;
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered)/;

// PostgreSQL refuses or ends a session with severity FATAL.
const isOutage = ({ code, message, severity, syscall }) =>
  syscall === 'connect' ||
  severity === 'FATAL' ||
  OUTAGE_CODE.test(code) ||
  OUTAGE_MESSAGE.test(message);

function convertToRefusal(error) {
  if (error instanceof Refusal) return error;
  const known = FRAMEWORK_REFUSALS[error.statusCode];
  if (known) return new Refusal(error.statusCode, ...known);
  if (error.statusCode < 500) return new Refusal(400, 'invalid', 'The request could not be read.');
  if (isOutage(error)) {
    return new Refusal(
      503,
      'unavailable',
      'Gablebook is unavailable right now. Try again shortly.',
    );
  }
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function sendErrorResponse(error, request, reply) {
  const refusal = convertToRefusal(error);
  if (refusal !== error && refusal.status >= 500)
    request.log.error({ err: error }, 'request failed');
  return reply.code(refusal.status).type('application/json').send(JSON.stringify(refusal.body));
}
