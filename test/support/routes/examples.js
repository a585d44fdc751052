// A valid request for every route. The files in examples/ map `METHOD /url` to one example or a
// list of them. An example has the request's `params`, `query`, `body`, `headers` or `file`, and:
//
// - `sentBy`: the portfolio's users who may send it. The default follows the route's `access`.
// - `deniedStatus`: the status for another account's id in `params` or `body`, if it is not 404.
// - `reveals`: the private values that a public route returns to whoever holds its key or code.
import { routeTable } from '../../../backend/route-table.js';
import { buildAccountExamples } from './examples/accounts.js';
import { buildBookExamples } from './examples/books.js';
import { buildLeaseExamples } from './examples/leases.js';
import { buildLedgerExamples } from './examples/ledger.js';
import { buildPropertyExamples } from './examples/properties.js';
import { buildWorkOrderExamples } from './examples/work-orders.js';

const DEFAULT_SENDERS = {
  landlord: ['landlord'],
  tenant: ['tenant'],
  user: ['landlord', 'tenant'],
  public: ['visitor'],
};

export const getRouteName = ({ method, url }) => `${method} ${url}`;

/** Returns the examples for the records of `portfolio`, each with its `route`, in a fixed order. */
export async function listExamples(server, { values }) {
  const examplesByRoute = {
    ...(await buildAccountExamples(values, server)),
    ...buildPropertyExamples(values),
    ...buildLeaseExamples(values),
    ...buildLedgerExamples(values),
    ...buildBookExamples(values),
    ...buildWorkOrderExamples(values),
  };
  return routeTable.flatMap((route) =>
    [examplesByRoute[getRouteName(route)] ?? []]
      .flat()
      .map((example) => ({ route, sentBy: DEFAULT_SENDERS[route.access], ...example })),
  );
}

/** Returns `request` as one line, for a failure message. */
export const describeRequest = ({ route, params, query, body, headers }) =>
  `${getRouteName(route)} ${JSON.stringify({ params, query, body, headers })}`;
