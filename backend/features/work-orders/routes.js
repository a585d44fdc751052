import { checkDateRange } from '@gablebook/rules/inputs/date-range.js';
import { anyLine, date, id, oneOf } from '@gablebook/rules/inputs/fields.js';
import {
  commentInput,
  completionInput,
  costChange,
  costInput,
  tenantBillInput,
  workOrderChange,
  workOrderInput,
} from '@gablebook/rules/inputs/work-orders.js';
import { CSV_COLUMNS, CSV_FILE_NAME } from '@gablebook/rules/work-orders/csv.js';
import {
  WORK_ORDER_CATEGORIES,
  WORK_ORDER_PRIORITIES,
  WORK_ORDER_STATUSES,
} from '@gablebook/rules/work-orders/order.js';
import { streamCsv } from '../../http/csv.js';
import { route } from '../../http/routes.js';
import { filterQuery, listQuery, pageOut, queryFlag } from '../../http/shapes.js';
import { chargeOut } from '../ledger/shapes.js';
import { addComment } from './comments.js';
import {
  addCost,
  billTenant,
  completeWithCost,
  deleteCost,
  postCosts,
  updateCost,
} from './costs.js';
import { createOrder } from './create.js';
import { getOverview, listOrders, listVendors } from './list.js';
import { getCost, getOrder, getOrderDetail, listCostPage, lockOrder } from './queries.js';
import {
  costOut,
  eventOut,
  overviewOut,
  summaryOut,
  vendorListOut,
  workOrderDetailOut,
  workOrderOut,
} from './shapes.js';
import { getSummary } from './summary.js';
import { confirmFixed, updateOrder } from './update.js';

const FILTERS = {
  propertyId: id(),
  unitId: id(),
  leaseId: id(),
  category: oneOf(WORK_ORDER_CATEGORIES),
  priority: oneOf(WORK_ORDER_PRIORITIES),
  vendorName: anyLine(),
  overdue: queryFlag(),
  unposted: queryFlag(),
  search: anyLine(),
};
const LIST_FILTERS = {
  ...FILTERS,
  createdBy: id(),
  entryPermitted: queryFlag(),
  status: oneOf(WORK_ORDER_STATUSES),
  active: queryFlag(),
};

/** Returns a handler that calls `action(ctx, order, body)` on the locked order. */
const createActionHandler =
  (action) =>
  async (ctx, { params, body }) =>
    action(ctx, await lockOrder(ctx, params.id), body);

/** Like `createActionHandler`, but the response is the updated order. */
const createUpdateHandler = (action) => async (ctx, request) => {
  await createActionHandler(action)(ctx, request);
  return getOrderDetail(ctx, request.params.id);
};

const collectionRoutes = [
  route('GET /work-orders', {
    summary: 'List work orders: urgent first, then by target date, then closed ones, latest first',
    query: listQuery(LIST_FILTERS),
    answer: pageOut(workOrderOut),
    run: (ctx, { query }) => listOrders(ctx, query),
  }),
  route('GET /work-orders.csv', {
    summary: "Export the work orders that match the list's filters",
    access: 'landlord',
    query: filterQuery(LIST_FILTERS),
    produces: 'text/csv',
    transaction: false,
    run: (ctx, { query }, reply) =>
      streamCsv(reply, {
        fileName: CSV_FILE_NAME,
        columns: CSV_COLUMNS,
        fetchPage: (page) => listOrders(ctx, { ...query, ...page }),
      }),
  }),
  route('GET /work-orders/overview', {
    summary: "Count the work orders of each status that match the list's filters",
    access: 'landlord',
    query: filterQuery(FILTERS),
    answer: overviewOut,
    run: (ctx, { query }) => getOverview(ctx, query),
  }),
  route('GET /work-orders/summary', {
    summary: 'Summarize open work, time to complete and spend for a date range',
    access: 'landlord',
    query: filterQuery({ from: date(), to: date(), propertyId: id(), unitId: id() }).superRefine(
      checkDateRange,
    ),
    answer: summaryOut,
    run: (ctx, { query }) => getSummary(ctx, query),
  }),
  route('GET /work-orders/vendors', {
    summary: 'List the vendors of earlier work orders',
    access: 'landlord',
    query: filterQuery({ category: FILTERS.category }),
    answer: vendorListOut,
    run: (ctx, { query }) => listVendors(ctx, query),
  }),
  route('POST /work-orders', {
    summary: 'Report a problem, or raise a work order',
    body: workOrderInput,
    status: 201,
    answer: workOrderDetailOut,
    run: (ctx, { body }) => createOrder(ctx, body),
  }),
];

const orderRoutes = [
  route('GET /work-orders/:id', {
    summary: 'Read a work order with its timeline',
    answer: workOrderDetailOut,
    run: (ctx, { params }) => getOrderDetail(ctx, params.id),
  }),
  route('PATCH /work-orders/:id', {
    summary: 'Change a work order. A tenant can cancel it, reopen it and change its entry details',
    body: workOrderChange,
    answer: workOrderDetailOut,
    run: createUpdateHandler(updateOrder),
  }),
  route('POST /work-orders/:id/comments', {
    summary: "Add a shared comment, or a landlord's private note",
    body: commentInput,
    status: 201,
    answer: eventOut,
    run: createActionHandler(addComment),
  }),
  route('POST /work-orders/:id/completion', {
    summary: 'Mark a work order completed, and record its cost in the same step',
    access: 'landlord',
    body: completionInput,
    answer: workOrderDetailOut,
    run: createUpdateHandler(completeWithCost),
  }),
  route('POST /work-orders/:id/confirmation', {
    summary: 'Confirm that a completed repair fixed the problem',
    access: 'tenant',
    answer: workOrderDetailOut,
    run: createUpdateHandler(confirmFixed),
  }),
];

const costRoutes = [
  route('GET /work-orders/:id/costs', {
    summary: "List a work order's cost lines, posted ones first",
    access: 'landlord',
    query: listQuery(),
    answer: pageOut(costOut),
    async run(ctx, { params, query }) {
      const order = await getOrder(ctx, params.id);
      return listCostPage(ctx, order.id, query);
    },
  }),
  route('GET /work-orders/:id/costs/:costId', {
    summary: 'Read a cost line',
    access: 'landlord',
    answer: costOut,
    run: async (ctx, { params }) => getCost(ctx, await getOrder(ctx, params.id), params.costId),
  }),
  route('POST /work-orders/:id/costs', {
    summary: 'Add a cost line',
    access: 'landlord',
    body: costInput,
    status: 201,
    answer: costOut,
    run: createActionHandler(addCost),
  }),
  route('PATCH /work-orders/:id/costs/:costId', {
    summary: 'Change a cost line, and its expense if it is posted',
    access: 'landlord',
    body: costChange,
    answer: costOut,
    run: async (ctx, { params, body }) =>
      updateCost(ctx, await lockOrder(ctx, params.id), params.costId, body),
  }),
  route('DELETE /work-orders/:id/costs/:costId', {
    summary: 'Remove a cost line, and its expense if it is posted',
    access: 'landlord',
    run: async (ctx, { params }) => deleteCost(ctx, await lockOrder(ctx, params.id), params.costId),
  }),
  route('POST /work-orders/:id/expense', {
    summary: 'Post the cost lines that are not yet in the books',
    access: 'landlord',
    answer: workOrderDetailOut,
    run: createUpdateHandler(postCosts),
  }),
  route('POST /work-orders/:id/charge', {
    summary: "Bill an amount to the work order's lease",
    access: 'landlord',
    body: tenantBillInput,
    status: 201,
    answer: chargeOut,
    run: createActionHandler(billTenant),
  }),
];

export const workOrderRoutes = [...collectionRoutes, ...orderRoutes, ...costRoutes];
