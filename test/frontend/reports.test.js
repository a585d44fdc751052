import { formatTick, getTicks } from '@/components/landlord/reports/MonthChart/scale';
import { fireEvent, screen } from '@testing-library/react-native';
import { createRental, findInMail } from './support/accounts';
import { launchSignedIn, pressButton } from './support/app';
import { waitForSharedFile } from './support/sharing';

test('the rent roll goes to the share sheet as a CSV with its byte-order mark', async () => {
  const { landlord } = await createRental();
  await launchSignedIn(landlord, '/reports');
  await pressButton('Export');
  await pressButton(/Export CSV/);

  expect(await waitForSharedFile()).toEqual({
    name: 'rent-roll_all-properties_2027-03-01_2027-03-01.csv',
    mimeType: 'text/csv',
    text: expect.stringMatching(/^\ufeffProperty,.*\r\nAlder Court,2B,.*Sam Ferreira/),
  });
});

test('income vs expense goes to the share sheet as a PDF', async () => {
  const { landlord, lease } = await createRental();
  await landlord.api.post('/payments', {
    leaseId: lease.id,
    amountCents: 100_000,
    method: 'offline',
  });
  await launchSignedIn(landlord, '/reports');
  fireEvent.press(await screen.findByRole('tab', { name: 'Income' }));
  await screen.findByLabelText('March 2027: income $1,000.00, expenses $0.00, net $1,000.00');
  await pressButton('Export');
  await pressButton(/PDF/);

  expect(await waitForSharedFile()).toEqual({
    name: 'income-expense_all-properties_2026-10-01_2027-03-01.pdf',
    mimeType: 'application/pdf',
    text: expect.stringMatching(/Income vs expense[^]*Net income[^]*\$1,000\.00/),
  });
});

test('a reminder is sent from a delinquency card', async () => {
  const { landlord, tenant, lease } = await createRental();
  await landlord.api.post('/charges', {
    leaseId: lease.id,
    kind: 'other',
    amountCents: 4_000,
    dueOn: '2027-02-20',
  });
  await launchSignedIn(landlord, '/reports?report=delinquency');
  await pressButton('Send reminder');
  await pressButton('Send');

  await screen.findByText('Reminder sent for $40.00.');
  expect(await findInMail(tenant.email, /that (\S+) is past due/)).toBe('$40.00');
});

test('the chart axis spans zero and a negative month in round steps', () => {
  expect(getTicks([-30_000, 145_000]).map(formatTick)).toEqual([
    '-$500',
    '$0',
    '$500',
    '$1k',
    '$1.5k',
  ]);
});
