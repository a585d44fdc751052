import { screen } from '@testing-library/react-native';
import { createRental, createVacantUnit } from './support/accounts';
import { fillField, followLink, launchSignedIn, pressButton } from './support/app';

test('a landlord adds a unit from the Properties tab', async () => {
  const { landlord } = await createVacantUnit();
  await launchSignedIn(landlord);
  await followLink('Properties');
  await followLink(/Alder Court/);
  await pressButton('Add unit');
  await fillField('Label', '3A');
  await fillField('Monthly rent', '1200');
  await pressButton('Save unit');

  expect(await screen.findByText('$1,200.00')).toBeOnTheScreen();
});

test('a tenant pays rent from Home', async () => {
  const { tenant } = await createRental();
  await launchSignedIn(tenant);
  await followLink('Pay rent');
  await pressButton('Pay $1,000.00');

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});
