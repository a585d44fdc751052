import assert from 'node:assert/strict';

/** Asserts that `provider.confirm` rejects `callback` without its headers, or with an altered body. */
export async function assertRejectsForgeries(provider, { headers, body }) {
  const confirm = async (callback) => provider.confirm(callback);
  const unsignedHeaders = { 'content-type': headers['content-type'] };
  const alteredBody = Buffer.from(String(body).replace(/[1-8]/g, (digit) => Number(digit) + 1));

  await assert.rejects(confirm({ headers: unsignedHeaders, body }), 'accepted a missing signature');
  await assert.rejects(confirm({ headers, body: alteredBody }), 'accepted an altered body');
}
