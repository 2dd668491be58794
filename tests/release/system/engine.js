import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import memoize from 'lodash/memoize.js';

import { FROM_HERMES, MISSING_MEMBERS } from '../../../scripts/bundle/hermes.js';

// The names that a bundle has in stack traces on a phone.
const INSTALLED_AS = { android: 'index.android.bundle', ios: '/Porchlight.app/main.jsbundle' };
const ALSO_MISSING = ['Array.prototype.toSorted', 'Intl.PluralRules'];

const compile = memoize((file, filename) => new vm.Script(readFileSync(file, 'utf8'), { filename }));

function removeWhatHermesLacks(global) {
  for (const dotted of [...MISSING_MEMBERS, ...ALSO_MISSING]) {
    const path = dotted.split('.');
    const member = path.pop();

    delete path.reduce((owner, name) => owner?.[name], global)?.[member];
  }

  for (const name of Object.getOwnPropertyNames(global)) if (!FROM_HERMES.includes(name)) delete global[name];
}

// Hermes has these three, and an empty V8 context does not.
function addWhatHermesHas(global) {
  global.atob = atob;
  global.btoa = btoa;
  global.TextEncoder = class {
    encode = (text) => new global.Uint8Array(new TextEncoder().encode(text));
  };
}

function followClock(global, clock) {
  global.Date.now = clock.now;
  global.Date = new Proxy(global.Date, {
    construct: (Real, args, target) => Reflect.construct(Real, args.length > 0 ? args : [clock.now()], target),
  });
}

/** An empty V8 context in the place of Hermes, with only the built-ins that Hermes has. */
export function createEngine({ bundleFile, clock, platform }) {
  const context = vm.createContext(vm.constants.DONT_CONTEXTIFY);

  removeWhatHermesLacks(context);
  addWhatHermesHas(context);
  followClock(context, clock);
  // Node hears of unhandled rejections itself, and Vitest fails the run on one.
  context.HermesInternal = {
    enablePromiseRejectionTracker() {},
    getRuntimeProperties: () => ({}),
    hasPromise: () => true,
  };

  return { global: context, runBundle: () => compile(bundleFile, INSTALLED_AS[platform]).runInContext(context) };
}
