import { fireEvent, screen } from '@testing-library/react-native';
import { createRental } from './support/accounts';
import { launchSignedIn, pressButton } from './support/app';

test('a tenant turns autopay on from Home', async () => {
  const { tenant } = await createRental();
  await launchSignedIn(tenant);
  fireEvent.press(await screen.findByRole('switch', { name: /Autopay/ }));
  await pressButton('Turn on autopay');

  expect(await screen.findByRole('switch', { name: /Next on Apr 1/ })).toBeChecked();
});
