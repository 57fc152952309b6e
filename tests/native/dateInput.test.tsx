import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { DateInput } from '../../src/services/native/DateInput';

// On Android the library requires its native dialog modules when it loads.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const getEnforcing = (name) => (/^RNC.*Picker$/.test(name) ? {} : registry.getEnforcing(name));
  return { ...registry, getEnforcing };
});

/** Picks `date` in the platform's own control. Resolves to the values that `onChange` received. */
async function pickDate(date, props = {}) {
  const values = [];
  render(
    <DateInput label="Due" value="2026-03-14" onChange={(value) => values.push(value)} {...props}>
      <Text>14 Mar 2026</Text>
    </DateInput>,
  );
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Due'), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
  } else {
    mockAndroidDialogDateChange(date);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: '14 Mar 2026' })));
  }
  return values;
}

test.each([
  ['the first minute', new Date(2026, 3, 2, 0, 0)],
  ['the last minute', new Date(2026, 3, 2, 23, 59)],
])('%s of a local day gives that day', async (_case, date) => {
  expect(await pickDate(date)).toEqual(['2026-04-02']);
});

test('a minDate after maxDate does not crash the picker', async () => {
  const range = { minDate: '2026-05-01', maxDate: '2026-04-30' };

  expect(await pickDate(new Date(2026, 3, 2), range)).toEqual(['2026-04-02']);
});
