import { AppRegistry, NativeModules, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const PERIODIC = { minimumFetchInterval: 15 };

const ANDROID_JOB = {
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  startOnBoot: true,
  stopOnTerminate: false,
};

// The library ignores a job that starts within a second of being scheduled.
const ON_NEXT_CONNECTION = { taskId: 'send-unsent-work', delay: 2000 };

const finish = (taskId) => BackgroundFetch.finish(taskId);
const handlerFor = (work) => (taskId) => work().finally(() => finish(taskId));

// iOS chooses when to wake an app, and takes no requests.
const onIos = () => ({
  // This rejects when Background App Refresh is switched off, which is the person's choice and no error.
  onWake: (work) => void BackgroundFetch.configure(PERIODIC, handlerFor(work), finish).catch(() => {}),
  requestWake: async () => {},
  cancelWake: async () => {},
  // Each pending `clock.after`, such as a request's deadline, already asks iOS for time to finish.
  keepRunning: (work) => work,
});

function onAndroid() {
  let handleWake;
  let running;

  AppRegistry.registerHeadlessTask('HeadlessTimers', () => () => Promise.allSettled([running]));

  return {
    // This must not call BackgroundFetch.configure, which would replace, and so end, the job that started a closed app.
    onWake(work) {
      handleWake = handlerFor(work);
      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => (timeout ? finish : handleWake)(taskId));
    },

    // One job runs as soon as there is a connection, and a periodic one tries again if that send fails.
    async requestWake() {
      await BackgroundFetch.configure({ ...ANDROID_JOB, ...PERIODIC }, handleWake, finish);
      await BackgroundFetch.scheduleTask({ ...ANDROID_JOB, ...ON_NEXT_CONNECTION });
    },

    async cancelWake() {
      await BackgroundFetch.stop(ON_NEXT_CONNECTION.taskId);
      await BackgroundFetch.stop();
    },

    // `fetch` delivers its answer through a timer, and off screen timers run only during a Headless JS task.
    keepRunning(work) {
      running = work;
      NativeModules.HeadlessTimers.start();

      return work;
    },
  };
}

export const startBackground = Platform.OS === 'ios' ? onIos : onAndroid;
