import { screen } from '@testing-library/react-native';
import { createRental } from './support/accounts';
import { fillField, launchSignedIn, pressButton } from './support/app';

test('a landlord credits a charge from the history', async () => {
  const { landlord, lease } = await createRental();
  await launchSignedIn(landlord, `/ledger/${lease.id}`);
  await pressButton(/March rent/);
  await pressButton(/Give a credit/);
  await fillField('Amount', '400');
  await fillField('Reason', 'Painted the hall');
  await pressButton('Save credit');

  expect(await screen.findByText('Balance $600.00')).toBeOnTheScreen();
});

test('ending a lease offers a credit for the unused days', async () => {
  const { landlord, lease } = await createRental();
  await launchSignedIn(landlord, `/leases/${lease.id}`);
  await pressButton(/End lease/);
  await fillField('Last day', '03/20/2027');

  expect(await screen.findByText('$354.84 off March rent')).toBeOnTheScreen();
});
