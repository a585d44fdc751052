// A PROVIDERS_MODULE for the HTTP gateway in gateway-server.js.
import { createHmac, timingSafeEqual } from 'node:crypto';

const { GATEWAY_URL, GATEWAY_SECRET } = process.env;

async function postJson(path, body) {
  const response = await fetch(`${GATEWAY_URL}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${path} returned status ${response.status}`);
  return response.json();
}

export const paymentGateway = {
  startMethodSetup: (setup) => postJson('/setups', setup),
  createPayment: (order) => postJson('/debits', order),
  confirm({ headers, body }) {
    const expected = createHmac('sha256', GATEWAY_SECRET).update(body).digest();
    if (!timingSafeEqual(Buffer.from(headers['x-signature'], 'hex'), expected))
      throw new Error('x-signature does not match the body');
    return JSON.parse(body);
  },
};
