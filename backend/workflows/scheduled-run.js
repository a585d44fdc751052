import { sweepSessions } from '../features/accounts/sessions.js';
import { sweepSignInCodes } from '../features/accounts/sign-in.js';
import {
  failTimedOutScreenings,
  requeueUnacknowledgedScreenings,
} from '../features/applications/scheduled-steps.js';
import { queueCreditReports } from '../features/credit/reports.js';
import { sweepLooseFiles } from '../features/media/files.js';
import { sendDeferredMessageNotices } from '../features/messages/notices.js';
import { releaseHeldPushes } from '../features/notices/push.js';
import { resendUnsentPayments } from '../features/payments/online.js';
import { sendReminders } from '../features/payments/reminders.js';
import { sendVisitReminders } from '../features/work-orders/visit-reminders.js';
import { deleteExpiredResponses } from '../http/idempotency.js';
import { sweepRateLimits } from '../http/rate-limits.js';
import { deleteExhaustedJobs, releaseAbandonedJobs } from '../jobs/queue.js';
import { removeDueAccounts } from './account-deletion/removal.js';
import { endLeases, runLedgers, startRenewals } from './lease-steps.js';

// Removals and renewals precede ledgers, which must see ended leases and transferred autopays.
// Reminders follow ledgers, so that they see today's autopay payments and late fees.
const STEPS = [
  releaseAbandonedJobs,
  resendUnsentPayments,
  removeDueAccounts,
  startRenewals,
  runLedgers,
  endLeases,
  sendReminders,
  queueCreditReports,
  failTimedOutScreenings,
  requeueUnacknowledgedScreenings,
  sendVisitReminders,
  sendDeferredMessageNotices,
  releaseHeldPushes,
  sweepSignInCodes,
  sweepSessions,
  sweepRateLimits,
  deleteExpiredResponses,
  sweepLooseFiles,
  deleteExhaustedJobs,
];

/** Does everything that is due by `ctx.now`. It is safe to run twice, late, or on two servers. */
export async function runSchedule(ctx) {
  for (const step of STEPS) {
    try {
      await step(ctx);
    } catch (error) {
      ctx.log.error({ err: error, step: step.name }, 'scheduled step failed');
    }
  }
}
