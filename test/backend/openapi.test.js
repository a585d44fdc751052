import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routeTable } from '../../backend/route-table.js';
import { getTestServer } from '../support/test-server.js';

test('the OpenAPI document describes every route', async (t) => {
  const { paths } = await (await getTestServer(t)).visitor.get('/openapi.json');
  for (const { method, url, summary } of routeTable) {
    assert.equal(
      paths[`/api${url.replace(/:(\w+)/g, '{$1}')}`]?.[method.toLowerCase()].summary,
      summary,
    );
  }
  const { required } = paths['/api/units'].post.requestBody.content['application/json'].schema;
  assert.deepEqual(required, ['propertyId', 'label', 'beds', 'baths', 'rentCents', 'depositCents']);
});
