/**
 * The CreditReporter interface.
 *
 * `report({reportId, leaseId, tenantId, tenantName, address, month, amountCents})` resolves once
 * the report is accepted. `month` is `YYYY-MM`, `address` is `{street, unitLabel, city, state, zip}`,
 * and `amountCents` is what succeeded payments paid of that month's rent. After an error or a
 * timeout it is called again with the same `reportId`, and must not file a second report.
 */
import { required } from './calls.js';

export const requireCreditReporter = ({ providers }) =>
  required(providers.creditReporter, 'Credit reporting');
