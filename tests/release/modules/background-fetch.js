import assert from 'node:assert/strict';

import { MINUTE } from '#domain/calendar/days.js';

import { EMITTER } from '../system/bridge.js';

const FETCH_TASK = 'react-native-background-fetch';
const AVAILABLE = 2;
const TIME_LIMIT_MS = 30_000;

// BGTaskScheduler. It promises no timing, so a test says when the app is woken.
function onIos(system, track) {
  let isRegistered = false;
  let listener = null;
  let undelivered = false;

  // An app that is launched for the task hears of it once it has configured the library.
  function deliver() {
    if (!undelivered || listener !== system.app) return;
    undelivered = false;
    listener.emit('fetch', { taskId: FETCH_TASK, timeout: false });
  }

  return {
    methods: {
      async configure() {
        isRegistered = true;
        listener = system.app;
        deliver();

        return AVAILABLE;
      },
    },

    wake() {
      assert.ok(isRegistered, 'The app has not asked for background refresh');
      track(FETCH_TASK, system.beginTask());
      undelivered = true;
      deliver();
    },
  };
}

// JobScheduler. A job runs once its delay has passed and, if it asked for one, there is a connection.
function onAndroid(system, track, finish) {
  const { clock, events, internet } = system;
  const jobs = new Map();
  let listener = null;

  // Stopping or replacing a job also ends its present run.
  function stop(taskId) {
    finish(taskId);
    jobs.delete(taskId);
  }

  function schedule(config) {
    const job = { ...config, isDue: false };

    jobs.set(job.taskId, job);
    clock.after(job.delay, () => {
      job.isDue = true;
      runDueJobs();
    });
  }

  // While the activity exists the library only sends an event, and JavaScript's timers stay paused.
  function run({ taskId, enableHeadless }) {
    const event = { taskId, timeout: false };

    if (system.hasWindow) {
      track(taskId, () => {});
      system.run();
      if (listener === system.app) listener.emit('fetch', event);
    } else if (enableHeadless) {
      track(taskId, system.startHeadlessTask('BackgroundFetch', event, TIME_LIMIT_MS));
    }
  }

  function runDueJobs() {
    for (const job of [...jobs.values()]) {
      if (!job.isDue || (job.requiredNetworkType && !internet.isConnected())) continue;
      jobs.delete(job.taskId);
      if (!system.hasWindow && job.stopOnTerminate !== false) continue;
      if (job.periodic) schedule(job);
      run(job);
    }
  }

  events.on('connection', runDueJobs);

  return {
    methods: {
      async configure(config) {
        listener = system.app;
        stop(FETCH_TASK);
        schedule({ ...config, delay: config.minimumFetchInterval * MINUTE, periodic: true, taskId: FETCH_TASK });

        return AVAILABLE;
      },

      async scheduleTask(config) {
        stop(config.taskId);
        schedule(config);
      },

      stop: async (taskId) => stop(taskId ?? FETCH_TASK),
    },

    wake: runDueJobs,
  };
}

/** react-native-background-fetch. A task that the app does not finish in time fails the test. */
export function backgroundFetch(system) {
  const { clock, events, isIos, problems } = system;
  const running = new Map();
  let finished = 0;

  function track(taskId, end) {
    running.set(taskId, end);
    clock.after(
      TIME_LIMIT_MS,
      () => running.get(taskId) === end && problems.push(`The task ${taskId} ran out of time.`),
    );
  }

  function finish(taskId) {
    if (!running.has(taskId)) return;
    running.get(taskId)();
    running.delete(taskId);
    finished += 1;
    // Only a job keeps a closed Android app alive, so whatever it has left to do after its last one is lost.
    if (!isIos && !system.hasWindow && running.size === 0) system.kill();
  }

  const scheduler = (isIos ? onIos : onAndroid)(system, track, finish);

  events.on('kill', () => running.clear());

  return {
    controls: {
      backgroundRuns: () => finished,

      /** Gives the app the background time that it has asked for, and waits until that is over. */
      wakeInBackground() {
        scheduler.wake();

        return clock.advance(TIME_LIMIT_MS);
      },
    },

    modules: () => ({ RNBackgroundFetch: { ...EMITTER, ...scheduler.methods, finish } }),
  };
}
