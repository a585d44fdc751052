import { mailDeletionConfirmation } from '../features/accounts/deletion.js';
import { mailSignInCode } from '../features/accounts/sign-in.js';
import { sendApplicantMail } from '../features/applications/notifications.js';
import { sendScreeningRequest } from '../features/applications/screening.js';
import { sendCreditReport } from '../features/credit/reports.js';
import { mailInvite } from '../features/leases/invites.js';
import { mailNotice } from '../features/notices/mail.js';
import { deliverPush } from '../features/notices/push.js';
import { sendPaymentToGateway } from '../features/payments/online.js';
import { runSchedule } from '../workflows/scheduled-run.js';

/** Each task is `(ctx, id)`. It may run more than once, so it first checks that it is still needed. */
export const tasks = {
  mailSignInCode,
  mailDeletionConfirmation,
  mailNotice,
  deliverPush,
  mailInvite,
  sendApplicantMail,
  sendScreeningRequest,
  sendPaymentToGateway,
  sendCreditReport,
  runSchedule,
};
