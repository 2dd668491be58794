import { setTimeout as delay } from 'node:timers/promises';
import { expect, inject, onTestFinished } from 'vitest';

import { PIN } from '#tests/support/phone-driver.js';

import { installers } from './modules/index.js';
import { readScreen } from './screen.js';
import { createSystem } from './system/system.js';

export { PLATFORMS } from '../../scripts/bundle/build.js';

const STEP_TIMEOUT_MS = Number(process.env.STEP_TIMEOUT_MS ?? 45_000);
const POLL_MS = 100;
const AFTER_TOUCH_MS = 600;
// Where a touched view lies in the window, so that a position in the view differs from one on the page.
const VIEW_CORNER = { x: 16, y: 300 };
const NO_WINDOW = { props: {}, children: [] };

/**
 * Installs a platform's release bundle on a new pretend phone and opens it. The test fails if the app throws, writes to
 * the log, reports a crash or calls an address that is not production's.
 */
export async function openPhone(platform, { now = Date.now(), isTablet = false } = {}) {
  const bundleFile = inject('bundles')[platform];
  const { system, controls } = createSystem({ platform, bundleFile, now, installers, isTablet });
  const { clock, internet } = system;
  const allowed = [/^Logged: Running "Porchlight"/];

  const screen = () => readScreen(system.app?.fabric.root ?? NO_WINDOW);
  const problems = () =>
    [
      ...system.problems,
      ...system.log.map((message) => `Logged: ${message}`),
      ...internet.crashReports.map(({ exception }) => `Crash report: ${JSON.stringify(exception.values)}`),
    ].filter((problem) => !allowed.some((pattern) => pattern.test(problem)));

  // STEP_TIMEOUT_MS is in the phone's time, which here runs no faster than real time and stops while a server answers.
  async function until(find, what = String(find)) {
    await clock.advance(0);

    for (let waited = 0; waited < STEP_TIMEOUT_MS; waited += POLL_MS) {
      if (problems().length > 0) throw new Error(problems().join('\n'));

      const found = await find();

      if (found) return found;
      await Promise.all([clock.advance(POLL_MS), delay(POLL_MS)]);
    }

    throw new Error(`Gave up waiting for ${what}.\n${screen().describe()}`);
  }

  async function findOne(name, role) {
    const finder = { menu: 'menuLinksNamed', tab: 'tabsNamed' }[role] ?? 'controlsNamed';
    const matches = () => screen()[finder](name, role);

    await until(() => system.presence === 'active' && matches().length === 1, `one control named ${name}`);

    return matches()[0];
  }

  async function touch(view, points = [[1, 1]]) {
    const { send } = system.app.fabric;
    const [first, ...rest] = points.map(([x, y]) => ({
      identifier: 0,
      locationX: x,
      locationY: y,
      pageX: VIEW_CORNER.x + x,
      pageY: VIEW_CORNER.y + y,
      target: view.tag,
      timestamp: clock.elapsed(),
    }));
    const last = rest.at(-1) ?? first;

    send(view, 'topTouchStart', { ...first, changedTouches: [first], touches: [first] });
    for (const point of rest) send(view, 'topTouchMove', { ...point, changedTouches: [point], touches: [point] });
    send(view, 'topTouchEnd', { ...last, changedTouches: [last], touches: [] });
    await clock.advance(AFTER_TOUCH_MS);
  }

  const settled =
    (change) =>
    (...args) => {
      change(...args);

      return clock.advance(0);
    };

  const phone = {
    ...controls,
    screen,
    system,
    until,
    advance: clock.advance,
    allow: (pattern) => allowed.push(pattern),
    crashReports: () => internet.crashReports,
    destroyActivity: settled(system.destroyActivity),
    kill: settled(system.kill),
    leave: settled(system.leave),
    now: clock.now,
    open: settled(system.open),
    requests: () => internet.requests,
    sees: (words) => until(() => screen().shows(words), `the words ${words}`),
    seesNo: (words) => until(() => !screen().shows(words), `the words ${words} to go`),
    setClock: settled(clock.set),
    setConnected: settled(internet.setConnected),
    setOutage: internet.setOutage,
    sleep: clock.sleep,
    suspend: settled(system.suspend),
    tap: async (name, role) => touch(await findOne(name, role)),

    async fill(label, text) {
      const field = await findOne(label, 'textbox');
      const { send } = system.app.fabric;

      send(field, 'topFocus');
      send(field, 'topChange', { eventCount: (field.props.mostRecentEventCount ?? 0) + 1, text });
      send(field, 'topBlur');
      await clock.advance(AFTER_TOUCH_MS);
    },

    /** Moves a finger from the picture with this label through `points`, which are measured from the picture's corner. */
    async draw(label, points) {
      const view = await until(() => screen().onTop.find(({ props }) => props.accessibilityLabel === label), label);

      await touch(view, points);
    },

    async pickDate(button, day) {
      await phone.tap(button);
      phone.setPickerDate(day);
      await (system.isIos ? phone.tap('Done') : clock.advance(AFTER_TOUCH_MS));
    },

    async enterPin() {
      for (const digit of PIN) await phone.tap(digit);
    },

    async unlock() {
      await phone.sees('Enter your PIN');
      await phone.enterPin();
      await phone.seesNo('Enter your PIN');
    },

    async signIn({ login }, { fingerprint = false } = {}) {
      phone.willLogInAs(login);
      await phone.fill('Agency code', login.agencyCode);
      await phone.tap('Sign in');
      await phone.sees('Choose a PIN');
      await phone.enterPin();
      await phone.sees('Enter it again');
      await phone.enterPin();
      if (fingerprint) phone.setFingerprint('match');
      await phone.tap(fingerprint ? 'Turn on' : 'Not now');
      await findOne('Home', isTablet ? 'menu' : 'tab');
    },

    async restart() {
      await phone.kill();
      await phone.open();
    },
  };

  onTestFinished(({ task }) => {
    system.kill();
    if (task.result.state !== 'fail') expect(problems()).toEqual([]);
  });
  await phone.open();

  return phone;
}
