import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '#src/app.jsx';
import { Loading } from '#src/components/loading.jsx';
import { MissingRecord } from '#src/components/records/missing-record.jsx';
import { navigationRef } from '#src/navigation/main-navigator.jsx';
import { routes } from '#src/navigation/routes.js';
import { screensFor } from '#src/navigation/screens.js';
import { fakeNativeModule } from '#tests/native/native-modules.js';
import { phoneServices } from '#tests/native/phone-services.js';
import { screenParams } from '#tests/native/screen-params.js';

import { generateAgency } from '../../bench/data/agency.js';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
fakeNativeModule('RNMapsAirModule', {});

const { PinMap } = require('./pin-map.jsx');

const PATIENCE = { timeout: 30_000 };
const WINDOWS = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };
// This seed's three days include an incident and an item for Review.
const generated = generateAgency({ seed: 1, clients: 4, workers: 1, days: 3 });

// Sync and storage answer in their own time, as they do on a phone.
const isFault = ([message]) => !/not wrapped in act/.test(message);
const logs = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation(() => {}));
const faults = () => logs.flatMap(({ mock }) => mock.calls).filter(isFault);

async function signIn(user) {
  render(<App services={{ ...phoneServices(generated, user), PinMap }} />);
  fireEvent.changeText(await screen.findByLabelText('Agency code', {}, PATIENCE), generated.agency.code);
  fireEvent(screen.getByLabelText('Agency code'), 'submitEditing');

  for (const digit of '481516'.repeat(2)) {
    const key = await screen.findByLabelText(digit, {}, PATIENCE);

    await act(async () => fireEvent.press(key));
  }

  await waitFor(() => expect(navigationRef.isReady()).toBe(true), PATIENCE);
}

function routeTo({ name, tab, profileTab }, device, params) {
  if (tab && device === 'phone') return { name: routes.tabs, params: { screen: name } };
  if (profileTab) return { name: routes.client, params: { ...params[routes.client], screen: name } };

  return { name, params: params[name] };
}

// A browser shows such text, and a phone cannot.
const looseText = ({ type, children }) =>
  /Text|TSpan/.test(type)
    ? []
    : (children ?? []).flatMap((child) => (typeof child === 'string' ? [child] : looseText(child)));

test.each([
  ['caregiver', 'phone', generated.caregivers[0]],
  ['supervisor', 'phone', generated.supervisor],
  ['supervisor', 'tablet', generated.supervisor],
])(
  "every screen of a %s's %s mounts with React Native's components",
  async (role, device, user) => {
    const params = screenParams(generated, user);

    Dimensions.set({ window: { ...WINDOWS[device], scale: 2, fontScale: 1 } });
    await signIn(user);

    for (const listed of screensFor(role === 'supervisor')) {
      await act(async () => navigationRef.resetRoot({ routes: [routeTo(listed, device, params)] }));
      await waitFor(() => expect(screen.UNSAFE_queryAllByType(Loading).length).toBe(0), PATIENCE);

      expect({
        name: listed.name,
        shown: screen.UNSAFE_queryAllByType(listed.component).length > 0,
        missingRecords: screen.UNSAFE_queryAllByType(MissingRecord).length,
        looseText: [screen.toJSON()].flat().flatMap(looseText),
        faults: faults(),
      }).toEqual({ name: listed.name, shown: true, missingRecords: 0, looseText: [], faults: [] });
    }
  },
  240_000,
);
