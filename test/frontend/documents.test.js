import { createRental } from './support/accounts';
import { launchSignedIn, pressButton } from './support/app';
import { waitForSharedFile } from './support/sharing';

test("a paper lease's signature record opens in the share sheet", async () => {
  const { tenant, lease } = await createRental();
  await launchSignedIn(tenant, `/documents/${lease.documentId}`);
  await pressButton('Save a copy');
  await pressButton('Save signed copy');

  const sharedFile = await waitForSharedFile();
  expect(sharedFile).toMatchObject({
    name: 'lease-for-alder-court-2b_signed.pdf',
    mimeType: 'application/pdf',
  });
  expect(sharedFile.text).toMatch(/Sam Ferreira, Tenant.*Signed on paper.*Mar 1, 2027/s);
});
