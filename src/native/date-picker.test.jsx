import { ThemeProvider } from '@rneui/themed';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { theme } from '#src/theme/theme.js';
import { fakeNativeModule, IS_IOS } from '#tests/native/native-modules.js';

const dialog = { open: jest.fn(() => new Promise(() => {})), dismiss: jest.fn(async () => true) };

['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'].forEach((name) =>
  fakeNativeModule(name, dialog),
);
const { DatePicker } = require('./date-picker.jsx');

const [onPick, onCancel] = [jest.fn(), jest.fn()];

const picker = (mode, value) => (
  <ThemeProvider theme={theme}>
    <DatePicker
      cancelLabel="Cancel"
      confirmLabel="Done"
      locale="en"
      mode={mode}
      title="When"
      value={value}
      onCancel={() => onCancel()}
      onPick={(picked) => onPick(picked)}
    />
  </ThemeProvider>
);

const wheels = () => screen.UNSAFE_getByType('RNDateTimePicker');

test.each([
  ['date', '1948-02-29', new Date(1948, 1, 29, 12), new Date(1950, 11, 31, 12), '1950-12-31'],
  ['time', '02:30', new Date(2020, 0, 15, 2, 30), new Date(2020, 0, 15, 21, 5), '21:05'],
])('a %s goes in and comes out as text', async (mode, value, shown, chosen, picked) => {
  const answer = { action: `${mode}SetAction`, timestamp: chosen.getTime(), utcOffset: 0 };

  if (!IS_IOS) dialog.open.mockResolvedValueOnce(answer);
  render(picker(mode, value));
  expect(IS_IOS ? wheels().props.date : dialog.open.mock.lastCall[0].value).toBe(shown.getTime());

  if (IS_IOS) {
    fireEvent(wheels(), 'change', { nativeEvent: answer });
    fireEvent.press(screen.getByText('Done'));
  }

  await waitFor(() => expect(onPick.mock.calls).toEqual([[picked]]));
});

test('cancelling an empty field picks nothing', async () => {
  if (!IS_IOS) dialog.open.mockResolvedValueOnce({ action: 'dismissedAction' });
  render(picker('date', ''));
  if (IS_IOS) fireEvent.press(screen.getByText('Cancel'));

  await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
  expect(onPick).not.toHaveBeenCalled();
});

if (!IS_IOS) {
  test('the dialog survives a redraw and closes with the component', () => {
    render(picker('date', '2027-01-07'));
    screen.rerender(picker('date', '2027-01-07'));
    screen.unmount();

    expect(dialog.open).toHaveBeenCalledTimes(1);
    expect(dialog.dismiss).toHaveBeenCalledTimes(1);
  });
}
