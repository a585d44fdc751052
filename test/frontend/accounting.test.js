import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createVacantUnit } from './support/accounts';
import { fillField, launchSignedIn, pressButton } from './support/app';
import { imagePickerMock } from './support/pickers';

async function selectCategory(value) {
  // The iOS picker is collapsed until pressed.
  if (Platform.OS === 'ios') await pressButton('Category: Choose…');
  fireEvent(screen.UNSAFE_getAllByProps({ prompt: 'Category' })[0], 'valueChange', value);
}

test('saving while a receipt photo is still being processed keeps the photo', async () => {
  const { landlord } = await createVacantUnit();
  const photo = await imagePickerMock.launchCameraAsync();
  let resolveCamera;
  imagePickerMock.launchCameraAsync.mockReturnValueOnce(
    new Promise((resolve) => (resolveCamera = resolve)),
  );
  await launchSignedIn(landlord, '/accounting');
  await pressButton('Add expense');
  await fillField('Amount', '300');
  await selectCategory('repairs');
  await pressButton('Open camera');
  await pressButton('Save expense');
  resolveCamera(photo);

  expect(await screen.findByText('-$300.00')).toBeOnTheScreen();
  expect((await landlord.api.get('/transactions')).items).toMatchObject([
    { receiptUrl: expect.any(String) },
  ]);
});
