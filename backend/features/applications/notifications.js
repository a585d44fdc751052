import { placeName } from '@gablebook/rules/place.js';
import { sql } from '../../db/sql.js';
import { randomToken, sha256 } from '../../http/secrets.js';
import { queueJobs } from '../../jobs/queue.js';
import { sendEmail } from '../../providers/notifier.js';
import { getApplicationPath } from '../notices/links.js';
import { notify } from '../notices/notify.js';
import { MAIL_TEMPLATES } from './mail-templates.js';
import { findApplicationById } from './queries.js';

export const notifyLandlord = (ctx, application, { subject, text }) =>
  notify(ctx, {
    userIds: [application.ownerId],
    topic: 'applications',
    subject: `${subject}: ${placeName(application)}`,
    text,
    link: getApplicationPath(application.id),
  });

/** Queues a mail to the applicant. `template` is a key of `MAIL_TEMPLATES`. */
export async function queueApplicantMail(ctx, applicationId, template) {
  const mail = await ctx.db.insert('applicationMails', { applicationId, template });
  await queueJobs(ctx, 'sendApplicantMail', [mail.id]);
}

/** The private key is generated in this job, so that only its hash is ever stored. */
export async function sendApplicantMail(ctx, mailId) {
  const mail = await ctx.db.first(
    sql`select * from application_mails where id = ${mailId} and sent_at is null`,
  );
  const application = mail && (await findApplicationById(ctx, mail.applicationId));
  if (!application) return;

  const key = randomToken();
  const insertedCount = await ctx.db.run(sql`
    insert into application_keys (key_hash, application_id)
    select ${sha256(key)}, id from applications where id = ${application.id} for key share`);
  const wasDeletedConcurrently = insertedCount === 0;
  if (wasDeletedConcurrently) return;

  const { subject, paragraphs } = MAIL_TEMPLATES[mail.template](application);
  const text = [...paragraphs, `${ctx.settings.publicUrl}/application/${key}`].join('\n\n');
  await sendEmail(ctx, { to: application.applicantEmail, subject, text });
  await ctx.db.update('applicationMails', mailId, { sentAt: ctx.now });
}
