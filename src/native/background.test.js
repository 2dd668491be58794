import { AppRegistry, DeviceEventEmitter } from 'react-native';

import { fakeNativeModule, IS_IOS, nativeError } from '#tests/native/native-modules.js';

const native = fakeNativeModule('RNBackgroundFetch', {
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  scheduleTask: jest.fn(async () => true),
  stop: jest.fn(async () => true),
});
const timers = fakeNativeModule('HeadlessTimers', { start: jest.fn() });
const headlessTasks = {};

jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, task) => (headlessTasks[name] = task()));

const background = require('./background.js').startBackground();
const settle = () => new Promise((resolve) => setTimeout(resolve));

function pendingWork() {
  let end;
  const promise = new Promise((resolve) => (end = resolve));

  return { promise, end };
}

test('a run is reported finished when its work ends, or at once when its time is up', async () => {
  const work = pendingWork();

  background.onWake(() => work.promise);
  await background.requestWake();
  DeviceEventEmitter.emit('fetch', { taskId: 'first', timeout: false });
  DeviceEventEmitter.emit('fetch', { taskId: 'second', timeout: true });
  await settle();
  expect(native.finish.mock.calls).toEqual([['second']]);

  work.end();
  await settle();
  expect(native.finish.mock.lastCall).toEqual(['first']);
});

if (IS_IOS) {
  test('the app starts with Background App Refresh switched off', async () => {
    native.configure.mockRejectedValueOnce(nativeError('configure', '1'));
    background.onWake(async () => {});
    await settle();

    expect(native.configure.mock.calls).toEqual([[{ minimumFetchInterval: 15 }]]);
  });
} else {
  test('a closed app does its work without replacing the job that started it', async () => {
    const work = jest.fn(async () => {});

    background.onWake(work);
    await headlessTasks.BackgroundFetch({ taskId: 'job', timeout: false });
    await headlessTasks.BackgroundFetch({ taskId: 'late', timeout: true });

    expect(work).toHaveBeenCalledTimes(1);
    expect(native.finish.mock.calls).toEqual([['job'], ['late']]);
    expect(native.configure).not.toHaveBeenCalled();
  });

  test('both jobs wait for a connection, outlast the app and a restart, and are cancelled together', async () => {
    const lasting = { enableHeadless: true, requiredNetworkType: 1, startOnBoot: true, stopOnTerminate: false };

    background.onWake(async () => {});
    await background.requestWake();
    await background.cancelWake();

    expect(native.configure.mock.calls).toMatchObject([[lasting]]);
    expect(native.scheduleTask.mock.calls).toMatchObject([[{ ...lasting, taskId: 'send-unsent-work' }]]);
    expect(native.stop.mock.calls).toEqual([['send-unsent-work'], [null]]);
  });

  test('the task that keeps timers running lasts as long as the work', async () => {
    const work = pendingWork();
    const ended = jest.fn();

    background.keepRunning(work.promise);
    headlessTasks.HeadlessTimers().then(ended);
    await settle();
    expect(timers.start).toHaveBeenCalledTimes(1);
    expect(ended).not.toHaveBeenCalled();

    work.end();
    await settle();
    expect(ended).toHaveBeenCalled();
  });
}
