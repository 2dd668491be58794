import { EventEmitter } from 'node:events';

import { launchApp } from './app-process.js';
import { createClock } from './clock.js';
import { createInternet } from './internet.js';

// What MainActivity and AppDelegate ask React Native to show.
const COMPONENT = 'Porchlight';
// The most that iOS gives an app which has left the screen.
const IOS_GRACE_MS = 30_000;
// How long a person takes over a dialog of the system's.
const DIALOG_MS = 1000;
const PHONE = { x: 0, y: 0, width: 390, height: 844 };
const TABLET = { x: 0, y: 0, width: 1180, height: 820 };

/**
 * @typedef {object} System A pretend iOS or Android, which outlives the app's process.
 * @property {'ios' | 'android'} platform
 * @property {boolean} isIos
 * @property {{ x: number, y: number, width: number, height: number }} frame The window's place and size.
 * @property {ReturnType<typeof createClock>} clock
 * @property {ReturnType<typeof createInternet>} internet
 * @property {EventEmitter} events Sends `presence`, `connection`, `outage`, `suspend` and `kill`.
 * @property {string[]} problems Anything in here fails the test.
 * @property {string[]} log What the app wrote to the phone's log.
 * @property {import('./app-process.js').AppProcess | null} app
 * @property {'active' | 'inactive' | 'background'} presence
 * @property {boolean} hasWindow Whether the app's root view exists, on the screen or not.
 */

/** Gives the system, and the controls that its native libraries offer a test. */
export function createSystem({ platform, bundleFile, now, installers, isTablet }) {
  const clock = createClock(now);
  const events = new EventEmitter().setMaxListeners(0);
  const isIos = platform === 'ios';
  const frame = isTablet ? TABLET : PHONE;
  const system = { bundleFile, clock, events, frame, isIos, platform, log: [], problems: [] };
  const tasks = new Set();
  let lastTaskId = 0;
  let rootTag = 1;
  let cancelGrace;

  function suspend() {
    if (system.app?.state() !== 'running' || system.presence !== 'background' || tasks.size > 0) return;
    system.app.setState('suspended');
    events.emit('suspend');
  }

  // Android runs JavaScript's timers only while the activity is resumed or a Headless JS task is under way.
  const updateTimers = () => system.app?.setTimersPaused(!isIos && system.presence !== 'active' && tasks.size === 0);

  function setPresence(presence) {
    if (presence === system.presence) return;
    system.presence = presence;
    events.emit('presence', presence);
    updateTimers();
    cancelGrace?.();
    if (isIos && presence === 'background') cancelGrace = clock.after(IOS_GRACE_MS, suspend);
  }

  function createWindow() {
    const { global, post, toApp } = system.app;
    const parameters = toApp({ fabric: true, initialProps: {}, rootTag: (rootTag += 10) });

    system.hasWindow = true;
    post(() => global.RN$AppRegistry.runApplication(COMPONENT, parameters));
  }

  function run() {
    system.app ??= launchApp(system, libraries);
    system.app.setState('running');
    updateTimers();
    // AppDelegate makes the root view at every launch, also one in the background.
    if (isIos && !system.hasWindow) createWindow();
  }

  function finishTask(id) {
    if (!tasks.delete(id)) return;
    updateTimers();
    if (isIos) suspend();
  }

  Object.assign(system, {
    app: null,
    finishTask,
    hasWindow: false,
    internet: createInternet(system),
    presence: 'background',
    /** Launches or resumes the process. */
    run,
    /** Stops an app that is off screen: iOS suspends it, and Android freezes it once it is cached. */
    suspend,

    open() {
      const isLaunch = !system.app;

      // JavaScript starts loading before iOS has connected the scene, and after Android has resumed the activity.
      if (isLaunch) system.presence = isIos ? 'background' : 'active';
      run();
      if (!system.hasWindow) createWindow();
      if (isLaunch) clock.after(0, () => setPresence('active'));
      else setPresence('active');
    },

    leave() {
      if (isIos && system.presence === 'active') setPresence('inactive');
      setPresence('background');
    },

    /** Android destroys the activity when the app is swiped away, and may keep the process. */
    destroyActivity() {
      const { global, post } = system.app;

      system.leave();
      system.hasWindow = false;
      post(() => global.RN$stopSurface(rootTag));
    },

    kill() {
      events.emit('kill');
      system.app?.setState('ended');
      tasks.clear();
      Object.assign(system, { app: null, hasWindow: false, presence: 'background' });
    },

    /** Keeps the app running off screen until the function that this returns is called. */
    beginTask() {
      const id = ++lastTaskId;

      tasks.add(id);
      run();

      return () => finishTask(id);
    },

    startHeadlessTask(name, data, timeoutMs) {
      const finish = system.beginTask();

      system.app.call('AppRegistry', 'startHeadlessTask', lastTaskId, name, data);
      clock.after(timeoutMs, finish);

      return finish;
    },

    /**
     * Shows something of the system's over the app, and resolves with what `answer` gives.
     *
     * @param {{ android?: string, ios?: string }} presences The app's presence meanwhile, where it does not stay active.
     */
    async showDialog(presences, answer) {
      const { app } = system;
      const interrupts = system.presence === 'active' && presences[platform];

      if (interrupts) setPresence(presences[platform]);
      await new Promise((resolve) => clock.after(DIALOG_MS, resolve));

      try {
        return await answer();
      } finally {
        // Both systems deliver the answer before the app is active again.
        if (interrupts) clock.after(1, () => system.app === app && setPresence('active'));
      }
    },
  });

  const libraries = installers.map((install) => install(system));

  return { system, controls: Object.assign({}, ...libraries.map(({ controls }) => controls)) };
}
