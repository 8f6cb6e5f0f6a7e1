import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { IosDatePicker } from '@/adapters/IosDatePicker';
import { DialogProvider } from '@/contexts/DialogContext';
import { LocalizationProvider } from '@/contexts/LocalizationContext';
import { SheetProvider } from '@/contexts/SheetContext';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const DEVICE_LOCALE = { languageCodes: ['en'], regionCode: 'GB', decimalSeparator: '.' };

function renderPicker(props) {
  render(
    <LocalizationProvider preference="en" deviceLocale={DEVICE_LOCALE}>
      <DialogProvider>
        <SheetProvider>
          <PaperProvider>
            <IosDatePicker title="Date" initialDate="2027-01-08" locale="en-GB" {...props} />
          </PaperProvider>
        </SheetProvider>
      </DialogProvider>
    </LocalizationProvider>,
  );
}

test('confirms the initial date without a change', async () => {
  const onConfirm = jest.fn();
  renderPicker({ onConfirm });
  fireEvent.press(await screen.findByText('Done'));
  expect(onConfirm).toHaveBeenCalledWith('2027-01-08');
});

test('confirms the local calendar date that was selected', async () => {
  const onConfirm = jest.fn();
  renderPicker({ onConfirm });
  const doneButton = await screen.findByText('Done');
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2027, 2, 28));
  fireEvent.press(doneButton);
  expect(onConfirm).toHaveBeenCalledWith('2027-03-28');
});

test('clears an optional date', async () => {
  const onClear = jest.fn();
  renderPicker({ onClear });
  fireEvent.press(await screen.findByText('Clear'));
  expect(onClear).toHaveBeenCalled();
});

test('does not offer Clear for a required date', async () => {
  renderPicker();
  await screen.findByText('Done');
  expect(screen.queryByText('Clear')).toBeNull();
});
