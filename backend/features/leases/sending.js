import { placeName } from '@gablebook/rules/place.js';
import { refused } from '../../http/refusals.js';
import { notify } from '../notices/notify.js';
import { checkUnitIsFree } from './availability.js';
import { lockDraft } from './drafts.js';
import { inviteTenants } from './invites.js';
import { issueLeaseDocument } from './lease-document.js';
import { getLease } from './queries.js';
import { landlordNameOf } from './tenants.js';

export async function sendLease(ctx, id) {
  const lease = await lockDraft(ctx, id);
  checkIsComplete(ctx, lease);
  await checkUnitIsFree(ctx, lease);
  const documentId = await issueLeaseDocument(ctx, lease);
  await ctx.db.update('leases', id, { status: 'sent' });
  await inviteTenants(ctx, lease, lease.tenants);
  await notify(ctx, {
    userIds: lease.tenantIds,
    topic: 'leases',
    subject: `Your lease for ${placeName(lease)} is ready to sign`,
    text: `${landlordNameOf(lease)} sent you a lease to read and sign.`,
    link: `/documents/${documentId}`,
    // The invite is their mail.
    alreadyMailed: true,
  });
  return getLease(ctx, id);
}

function checkIsComplete({ user }, lease) {
  if (!lease.terms && !lease.fileId) {
    throw refused('no_terms', 'Write the terms or add a PDF before you send the lease.', 'terms');
  }
  lease.tenants.forEach(({ name, email }, index) => {
    const field = `tenants.${index}.email`;
    if (!email) throw refused('no_email', `${name} needs an e-mail address to sign online.`, field);
    if (email === user.email)
      throw refused('own_email', "That is your own address. Enter the tenant's.", field);
  });
}
