import { PORTFOLIO_TODAY } from '../portfolio.js';
import { filterByEach, targetRecord } from './builders.js';

export function buildBookExamples(values) {
  const { propertyId, leaseId, paymentId, expenseId, receiptId } = values;
  const entryFilters = {
    ownerId: values.landlordId,
    propertyId,
    leaseId,
    paymentId,
    workOrderId: values.completedOrderId,
  };
  const expense = { type: 'expense', category: 'taxes', amountCents: 1_000, date: PORTFOLIO_TODAY };
  return {
    'GET /transactions': filterByEach(entryFilters),
    'GET /transactions.csv': filterByEach(entryFilters),
    'POST /transactions': { body: { ...expense, propertyId, receiptId } },
    'GET /transactions/:id': targetRecord(expenseId),
    'PATCH /transactions/:id': targetRecord(expenseId, { propertyId, receiptId }),
    'DELETE /transactions/:id': targetRecord(expenseId),

    'GET /reports/rent-roll': filterByEach({ propertyId }),
    'GET /reports/rent-roll.csv': filterByEach({ propertyId }),
    'GET /reports/income-expense': filterByEach({ propertyId, by: 'property' }),
    'GET /reports/income-expense.csv': filterByEach({ propertyId, by: 'property' }),
    'GET /reports/delinquency': filterByEach({ propertyId }),
    'GET /reports/delinquency.csv': filterByEach({ propertyId }),
  };
}
