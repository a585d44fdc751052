import { randomUUID } from 'node:crypto';
import { requestSignInCode } from '../../mail.js';
import { createUniqueImage } from '../portfolio.js';
import { sendAsLandlord, sendAsTenant, targetRecord } from './builders.js';

async function createSignInInput(server) {
  const email = `${randomUUID()}@example.com`;
  return { email, code: await requestSignInCode(server, email) };
}

const signCallback = ({ callbacks }, body) => ({
  body,
  headers: callbacks.buildHeaders(JSON.stringify(body)),
});

export const buildAccountExamples = async (values, server) => ({
  'GET /health': {},
  'GET /openapi.json': {},
  'GET /home': {},

  'POST /auth/request': { body: { email: values.tenantEmail } },
  'POST /auth/verify': { body: await createSignInInput(server) },
  'POST /auth/refresh': {
    body: { deviceCredential: values.deviceCredential },
    reveals: [values.deviceCredential, values.tenantId, values.tenantName, values.tenantEmail],
  },
  'POST /auth/sign-out': {},
  'GET /me': {},
  'PATCH /me': { body: { name: 'Alex Moreau' } },
  'POST /me/deletion': {},
  'DELETE /me/deletion': {},
  'PUT /me/push-token': { body: { token: 'device-token', platform: 'ios' } },

  'GET /notices': {},
  'POST /notices/read': [
    { body: {} },
    sendAsTenant({ body: { id: values.noticeId }, deniedStatus: 200 }),
  ],

  'POST /media': { file: await createUniqueImage() },
  'GET /media/:id': [
    targetRecord(values.listingPhotoId),
    ...[values.receiptId, values.draftFileId, values.privatePhotoId].map((id) =>
      sendAsLandlord(targetRecord(id)),
    ),
    sendAsLandlord({ params: { id: values.receiptId }, query: { size: 'thumbnail' } }),
    ...[values.sentFileId, values.signatureImageId, values.orderPhotoId, values.messagePhotoId].map(
      (id) => ({ params: { id }, sentBy: ['landlord', 'tenant'] }),
    ),
  ],

  'POST /callbacks/payments': signCallback(server, {
    type: 'method',
    userId: values.tenantId,
    method: 'card',
    ref: 'card_1',
    label: 'Visa ending 4242',
  }),
  'POST /callbacks/screening': signCallback(server, { reportId: randomUUID(), status: 'failed' }),
});
