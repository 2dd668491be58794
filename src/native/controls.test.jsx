import { ThemeProvider } from '@rneui/themed';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, ScrollView, TextInput } from 'react-native';

import { Input } from '#src/components/input.jsx';
import { FieldScroll } from '#src/components/layout/field-scroll.jsx';
import { Select } from '#src/components/select.jsx';
import { ConfirmProvider } from '#src/confirm/confirm-provider.jsx';
import { theme } from '#src/theme/theme.js';
import { IS_IOS } from '#tests/native/native-modules.js';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

const at = (top, bottom) => ({ getBoundingClientRect: () => ({ top, bottom }) });

test.each([
  ['under the keyboard', at(500, 600), [[{ y: 262 }]]],
  ['taller than the room left', at(300, 700), [[{ y: 250 }]]],
  ['already in view', at(150, 250), []],
])('a focused field %s is scrolled to only as far as needed, and Android does so itself', (_, field, scrolls) => {
  const ref = createRef();
  const content = { ...at(50, 1000), contains: (view) => view === field };

  render(<FieldScroll ref={ref} />);
  Object.assign(ref.current, at(100, 400), { getInnerViewRef: () => content });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout');

  expect(ref.current.scrollTo.mock.calls).toEqual(IS_IOS ? scrolls : []);
});

test('a field selects its text as it takes the focus, and never while it is typed in', () => {
  render(
    <ThemeProvider theme={theme}>
      <Input selectTextOnFocus label="Time" value="8:00 AM" />
    </ThemeProvider>,
  );

  const selects = () => screen.getByLabelText('Time').props.selectTextOnFocus;

  expect(selects()).toBe(true);
  fireEvent(screen.getByLabelText('Time'), 'focus');
  expect(selects()).toBe(false);
  fireEvent(screen.getByLabelText('Time'), 'blur');
  expect(selects()).toBe(true);
});

if (IS_IOS) {
  test("VoiceOver gets a select's options as buttons", async () => {
    const onChange = jest.fn();
    const options = [
      { value: null, label: 'All clients' },
      { value: 'ruth', label: 'Ruth Vance' },
    ];

    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    render(
      <ThemeProvider theme={theme}>
        <ConfirmProvider>
          <Select label="Client" options={options} value="ruth" onChange={onChange} />
        </ConfirmProvider>
      </ThemeProvider>,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Client, Ruth Vance' }));
    fireEvent.press(await screen.findByRole('button', { name: 'All clients' }, { timeout: 30_000 }));

    await waitFor(() => expect(onChange.mock.calls).toEqual([[null]]));
  });
}
