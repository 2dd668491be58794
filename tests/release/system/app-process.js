import { createBridge } from './bridge.js';
import { createEngine } from './engine.js';
import { createFabric } from './fabric.js';
import { createScheduler, createTimers } from './timers.js';

// Runs tasks one at a time, each after the promises of the last have settled.
function createThread(clock, onError) {
  const waiting = [];
  let state = 'running';

  function runNext() {
    try {
      if (state === 'running') waiting.shift()?.();
    } catch (error) {
      onError(error);
    }
  }

  const runSoon = () => clock.waitFor(new Promise((resolve) => setImmediate(() => resolve(runNext()))));

  return {
    state: () => state,

    setState(next) {
      state = next;
      waiting.forEach(runSoon);
    },

    post(task) {
      waiting.push(task);
      runSoon();
    },
  };
}

/**
 * @typedef {object} AppProcess One run of the bundle, from its launch until it is killed.
 * @property {object} global The app's global object.
 * @property {(name: string, payload?: any) => void} emit Sends a native module's event.
 * @property {(module: string, method: string, ...args: any[]) => void} call Calls a JavaScript module, such as AppRegistry.
 * @property {(task: () => void) => void} post Runs a task on the JavaScript thread, once the process is not suspended.
 * @property {(value: any) => any} toApp Copies a value into the app.
 * @property {(event: string, listener: Function) => void} on Hears a system event until the process ends.
 * @property {() => 'running' | 'suspended' | 'ended'} state
 */

/** @returns {AppProcess} */
export function launchApp(system, libraries) {
  const { clock, events, frame, problems } = system;
  const { global, runBundle } = createEngine(system);
  const { post, state, setState } = createThread(clock, (error) => problems.push(`Uncaught: ${error?.stack ?? error}`));
  const toApp = createBridge({ global, post });
  const timers = createTimers(clock, post);
  const fabric = createFabric({ frame, post, toApp });
  const callable = {};

  const app = {
    fabric,
    global,
    post,
    setState,
    state,
    toApp,
    call: (module, method, ...args) => post(() => callable[module]()[method](...args.map(toApp))),
    emit: (name, payload) => app.call('RCTDeviceEventEmitter', 'emit', name, payload),
    on: (event, listener) => events.on(event, (...args) => state() === 'ended' || listener(...args)),
    setTimersPaused: timers.setPaused,
  };
  const modules = toApp(Object.assign({}, ...libraries.map((library) => library.modules(app))));

  function moduleNamed(name) {
    if (!(name in modules))
      problems.push(`The app asked for the native module ${name}. Add it to tests/release/modules/.`);

    return modules[name] ?? null;
  }

  Object.assign(global, timers.globals, {
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: fabric.manager,
    nativeLoggingHook: (message) => system.log.push(message),
    nativeModuleProxy: new Proxy({}, { get: (_, name) => (name === '__esModule' ? false : moduleNamed(name)) }),
    nativePerformanceNow: clock.awake,
    nativeRuntimeScheduler: createScheduler(clock, post),
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, get) => (callable[name] = get),
  });
  post(runBundle);

  return app;
}
