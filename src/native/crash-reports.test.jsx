import { setImmediate as settle } from 'node:timers/promises';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, Text } from 'react-native';

import { fakeNativeModule, IS_IOS, nativeError } from '#tests/native/native-modules.js';

const NAME = 'Rosalind Okafor';
const PLANTED = /rosalind|okafor|warfarin/i;
const BUNDLE = IS_IOS ? 'main.jsbundle' : 'index.android.bundle';

const native = fakeNativeModule('RNSentry', {
  addBreadcrumb: jest.fn(),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeDeviceContexts: async () => ({
    breadcrumbs: [{ category: 'touch', message: NAME }],
    contexts: { device: { name: `${NAME}'s phone`, model: 'Model 9' }, os: { name: 'OS', version: '18' } },
    user: { username: NAME },
  }),
  fetchNativeRelease: async () => ({ id: 'app.porchlight.care', version: '1.0.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  initNativeSdk: jest.fn(async () => true),
  disableNativeFramesTracking() {},
  setContext() {},
  setExtra() {},
  setTag() {},
  setUser() {},
});

let onUnhandledRejection;

global.HermesInternal = {
  enablePromiseRejectionTracker: ({ onUnhandled }) => (onUnhandledRejection = onUnhandled),
  hasPromise: () => true,
};

global.fetch = async () => ({ status: 500 });

const Sentry = require('@sentry/react-native');
const { startCrashReports } = require('./crash-reports.js');

let crashReports;
let nativeOptions;

beforeAll(async () => {
  crashReports = startCrashReports('http://key@127.0.0.1/1');
  await settle();
  [nativeOptions] = native.initNativeSdk.mock.lastCall;
});

/** Every envelope that the SDK handed to its transport, as text. */
async function envelopes() {
  await settle();
  await Sentry.flush();

  return native.captureEnvelope.mock.calls.map(([base64]) => Buffer.from(base64, 'base64').toString());
}

test('no event contains client data from errors, taps, requests or the scope', async () => {
  async function open() {
    await fetch(`http://127.0.0.1/clients?name=${NAME}`, { method: 'POST', body: 'warfarin' });
    crashReports.capture(new Error(`Could not open ${NAME}`), 'screen');
  }

  Sentry.addBreadcrumb({ message: NAME });
  Sentry.setUser({ username: NAME });
  Sentry.setExtra('drug', 'warfarin');
  Sentry.setTag('client', NAME);
  Sentry.getCurrentScope().addAttachment({ filename: 'note.txt', data: NAME });

  render(
    <Pressable accessibilityLabel={NAME} onPress={open}>
      <Text>{NAME}</Text>
    </Pressable>,
  );
  fireEvent(screen.getByText(NAME), 'touchStart');
  fireEvent.press(screen.getByText(NAME));

  const failures = [
    new Error('Failed', { cause: new Error(NAME) }),
    new Error(`Bad note:\n    at ${NAME} (warfarin.js:1:2)\nrosalind@okafor.example/notes.js:3:4`),
    Object.assign(new Error('Refused'), { name: 'OkaforError', code: 'warfarin', details: { client: NAME } }),
    { [NAME]: 'warfarin' },
    NAME,
  ];

  failures.forEach((failure) => crashReports.capture(failure, 'sync'));
  crashReports.capture(new Error('Wrong area'), NAME);
  onUnhandledRejection(1, new Error(`Rejected for ${NAME}`));
  // The handler that Jest's preset leaves beneath Sentry's throws the error again.
  await global.ErrorUtils.getGlobalHandler()(new TypeError(`${NAME} is not a function`), true).catch(() => {});

  const sent = await envelopes();

  expect(sent).toHaveLength(failures.length + 4);
  expect(sent.join('\n')).not.toMatch(PLANTED);
  expect(native.addBreadcrumb).not.toHaveBeenCalled();
});

test('an event still says what failed, where and in which release', async () => {
  const stack = `TypeError: ${NAME}\n    at function-name-stripped (address at ${BUNDLE}:1:4200)`;

  crashReports.capture(Object.assign(new TypeError(NAME), { code: 'denied', stack }), 'sync');
  const [envelope] = await envelopes();

  expect(JSON.parse(envelope.split('\n')[2])).toMatchObject({
    contexts: { device: { model: 'Model 9' }, os: { version: '18' } },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'sync: denied',
          stacktrace: { frames: [{ filename: `app:///${BUNDLE}`, lineno: 1, colno: 4201 }] },
        },
      ],
    },
    release: 'app.porchlight.care@1.0.0+1',
    tags: { area: 'sync', code: 'denied' },
  });
});

test('the native SDK is told to make no events of its own', () => {
  expect(nativeOptions).toMatchObject({
    enableAppHangTracking: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableWatchdogTerminationTracking: false,
    maxBreadcrumbs: 0,
  });
});

test('a transport that fails disturbs neither the caller nor the next report', async () => {
  native.captureEnvelope.mockRejectedValueOnce(nativeError('unreachable'));
  expect(crashReports.capture(new Error('First'), 'sync')).toBeUndefined();
  crashReports.capture(new Error('Second'), 'storage');

  expect((await envelopes()).at(-1)).toContain('"area":"storage"');
});
