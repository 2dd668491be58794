import isEqual from 'lodash/isEqual.js';

export const DEFAULT_CONTROLS = {
  position: { lat: 39.98612, lng: -83.00521 },
  accuracy: 12,
  mocked: false,
  permission: 'granted',
  noFix: false,
  airplane: false,
  // The phone believes that it is online, and no request is ever answered.
  silentNetwork: false,
  biometrics: 'fingerprint',
  fingerprint: 'success',
  background: false,
  // Whether the app has asked for a background run, and how many the system has given it.
  wakeRequested: false,
  backgroundRuns: 0,
  textScale: 1,
  language: 'en-US',
  // The total time skipped ahead. A skip also runs the timers that fell due.
  skippedMs: 0,
  // How wrong the phone's clock is. Timers take no notice of it.
  clockOffsetMs: 0,
  notifications: true,
  exactAlarms: true,
  reminders: [],
  // The last thing that the app asked of the system, such as dialing a number.
  notice: null,
};

/**
 * The conditions of one pretend phone, such as its signal and position. The panel and the tests change them, and the
 * stand-ins report them to the app.
 */
export function createControls(initial) {
  const listeners = new Set();
  let values = { ...DEFAULT_CONTROLS, ...initial };

  function subscribe(listener) {
    listeners.add(listener);

    return () => void listeners.delete(listener);
  }

  return {
    subscribe,
    get: () => values,

    set(changes) {
      const unknown = Object.keys(changes).find((name) => !(name in DEFAULT_CONTROLS));
      const before = values;

      if (unknown) throw new Error(`The phone has no control named ${unknown}.`);
      values = { ...values, ...changes };
      for (const listener of [...listeners]) if (listeners.has(listener)) listener(before);
    },

    watch: (select, listener) =>
      subscribe((before) => {
        if (!isEqual(select(before), select(values))) listener(select(values));
      }),
  };
}
