import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from '@/adapters/AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

beforeEach(() => jest.clearAllMocks());

function createPicker(props = {}) {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  return <AndroidDatePicker initialDate="2027-01-08" {...callbacks} {...props} />;
}

function openPicker(props) {
  render(createPicker(props));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('opens at local noon of the initial date', () => {
  expect(openPicker().value).toEqual(new Date(2027, 0, 8, 12));
});

test('confirms the local calendar date', () => {
  const onConfirm = jest.fn();
  openPicker({ onConfirm }).onValueChange({}, new Date(2027, 2, 28, 0, 30));
  expect(onConfirm).toHaveBeenCalledWith('2027-03-28');
});

test('offers Clear for an optional date', () => {
  const onClear = jest.fn();
  expect(openPicker({ onClear })).toMatchObject({
    neutralButton: { label: 'common.clear' },
    onNeutralButtonPress: onClear,
  });
});

test('does not offer Clear for a required date', () => {
  expect(openPicker().neutralButton).toBeUndefined();
});

test('does not reopen when its callbacks change', () => {
  openPicker();
  screen.rerender(createPicker());
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog when it unmounts', () => {
  openPicker();
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
