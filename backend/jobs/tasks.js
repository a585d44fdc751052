import { mailDeletionConfirmation } from '../features/accounts/deletion.js';
import { mailSignInCode } from '../features/accounts/sign-in.js';
import { applicationTasks } from '../features/applications/tasks.js';
import { sendCreditReport } from '../features/credit/reports.js';
import { mailInvite } from '../features/leases/invites.js';
import { noticeTasks } from '../features/notices/tasks.js';
import { sendPaymentToGateway } from '../features/payments/online.js';
import { runSchedule } from '../workflows/scheduled-run.js';

/** Each task is `(ctx, id)`. It may run more than once, so it first checks that it is still needed. */
export const tasks = {
  mailSignInCode,
  mailDeletionConfirmation,
  ...noticeTasks,
  mailInvite,
  ...applicationTasks,
  sendPaymentToGateway,
  sendCreditReport,
  runSchedule,
};
