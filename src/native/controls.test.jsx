import { ThemeProvider } from '@rneui/themed';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, TextInput } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { Chip } from '#src/components/chip.jsx';
import { ChoiceChip } from '#src/components/choice-chip.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Input } from '#src/components/input.jsx';
import { FieldScroll } from '#src/components/layout/field-scroll.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { Select } from '#src/components/select.jsx';
import { Text } from '#src/components/text.jsx';
import { ToggleRow } from '#src/components/toggle-row.jsx';
import { ConfirmProvider } from '#src/confirm/confirm-provider.jsx';
import { ServicesContext } from '#src/hooks/use-services.js';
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

const renderThemed = (element) => render(<ThemeProvider theme={theme}>{element}</ThemeProvider>);

test.each([
  ['Button', 'button', (act) => <Button icon="check" title="Go" onPress={act} />],
  ['IconButton', 'button', (act) => <IconButton icon="check" label="Go" onPress={act} />],
  ['ListRow', 'button', (act) => <ListRow icon="check" right={<Chip label="Due" />} title="Go" onPress={act} />],
  ['ChoiceChip', 'radio', (act) => <ChoiceChip icon="check" label="Go" onPress={act} />],
  ['ToggleRow', 'switch', (act) => <ToggleRow label="Go" onChange={act} />],
  ['ToggleRow', 'checkbox', (act) => <ToggleRow checkbox label="Go" onChange={act} />],
])('%s is one named %s, which dims under a finger', (_, role, draw) => {
  const act = jest.fn();

  renderThemed(draw(act));

  const control = screen.getByRole(role, { name: 'Go' });

  expect(screen.getAllByRole(/button|radio|switch|checkbox/)).toHaveLength(1);
  fireEvent.press(control);
  expect(act).toHaveBeenCalledTimes(1);
  fireEvent(control, 'responderGrant', { currentTarget: { measure() {} }, nativeEvent: {}, persist() {} });
  expect(control).toHaveStyle({ opacity: 0.65 });
});

test('a busy button keeps its title and ignores a press', () => {
  const onPress = jest.fn();

  renderThemed(<Button busy title="Save" onPress={onPress} />);
  screen.getByRole('button', { busy: true }).props.onClick({ nativeEvent: {} });

  expect(screen.getByText('Save')).toBeVisible();
  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['Text', () => <Text variant="strong">Go</Text>],
  ['Button', () => <Button title="Go" />],
  ['ChoiceChip', () => <ChoiceChip label="Go" />],
])('%s names no font family, with which Android would not draw it semibold', (_, draw) => {
  renderThemed(draw());

  const { fontFamily, fontWeight } = StyleSheet.flatten(screen.getByText('Go').props.style);

  expect([fontFamily, fontWeight]).toEqual([undefined, '600']);
});

test('a progress bar tells a screen reader how far it is', () => {
  renderThemed(<ProgressBar label="Import" total={8} value={2} />);

  expect(screen.getByRole('progressbar', { name: 'Import' })).toHaveAccessibilityValue({ min: 0, max: 100, now: 25 });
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
      <ServicesContext value={{}}>
        <ThemeProvider theme={theme}>
          <ConfirmProvider>
            <Select label="Client" options={options} value="ruth" onChange={onChange} />
          </ConfirmProvider>
        </ThemeProvider>
      </ServicesContext>,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Client, Ruth Vance' }));
    fireEvent.press(await screen.findByRole('button', { name: 'All clients' }, { timeout: 30_000 }));

    await waitFor(() => expect(onChange.mock.calls).toEqual([[null]]));
  });
}
