import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createVacantUnit } from './support/accounts';
import { launchSignedIn, pressButton } from './support/app';

/** Opens the calendar of a new expense, which is dated March 1, 2027. Returns the picker's props. */
async function openCalendar() {
  const { landlord } = await createVacantUnit();
  await launchSignedIn(landlord, '/accounting');
  await pressButton('Add expense');
  await pressButton('Open calendar');
  if (Platform.OS === 'android') return DateTimePickerAndroid.open.mock.lastCall[0];
  await screen.findByText('Done');
  return screen.UNSAFE_getByType('DateTimePicker').props;
}

test("the calendar opens on the field's date", async () => {
  const { value } = await openCalendar();

  expect(value.toDateString()).toBe('Mon Mar 01 2027');
});

test('a day picked late in the evening stays that day', async () => {
  const { onChange } = await openCalendar();
  act(() => onChange({ type: 'set' }, new Date(2027, 1, 14, 23, 30)));
  if (Platform.OS === 'ios') await pressButton('Done');

  expect(await screen.findByDisplayValue('02/14/2027')).toBeOnTheScreen();
});
