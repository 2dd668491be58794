import { createBackground } from '#dev/stand-ins/background.js';
import { createControls } from '#dev/stand-ins/controls.js';
import { createDevice } from '#dev/stand-ins/device.js';
import { createLifecycle } from '#dev/stand-ins/lifecycle.js';
import { createReminders } from '#dev/stand-ins/reminders.js';
import { MINUTE } from '#domain/calendar/days.js';
import { sessionOf } from '#src/app-session.js';
import { startBackgroundSending } from '#src/background/background-sending.js';
import { screenOf } from '#src/session/reducer.js';
import { createRecord } from '#src/store/record-thunks.js';
import { selectSyncStatus } from '#src/store/sync-status.js';

import { startProcess } from './app-process.js';
import { NO_FAULTS } from './device.js';
import { createDisk } from './disk.js';

const PIN = '482915';

// A phone in the world's time that runs the real session and background sending, as an entry does, with no screens.
export function createSessionPhone(world) {
  const { time, server } = world;
  const agency = { ...server.agency, code: 'RIVER' };
  const controls = createControls();
  let app, signingIn, wake;

  async function finish(promise) {
    let done = false;

    promise.catch(() => {}).then(() => (done = true));
    await time.passUntil(() => done, MINUTE);

    return promise;
  }

  function withSignIn(backend) {
    const answers = { beginSignIn: () => ({}), exchangeFhirCode: () => ({ user: signingIn, agency }) };

    return {
      ...backend,
      auth: {
        ...backend.auth,
        signIn: async () => (phone.connection = await server.signIn(signingIn)),
        signOut: async () => {},
        onSignedOut() {},
      },
      call: async (name, ...rest) => answers[name]?.() ?? backend.call(name, ...rest),
    };
  }

  function startIfClosed() {
    if (app?.isAlive()) return;
    app = startProcess(world, phone);

    const { backend, cipher, clock, lifecycle } = app.services;
    const services = {
      ...app.services,
      backend: withSignIn(backend),
      background: { ...createBackground(controls), onWake: (work) => (wake = work) },
      biometrics: { kind: async () => null },
      browserSignIn: { authorize: async () => ({}) },
      cipher: { ...cipher, stretch: async (secret, salt) => salt + secret },
      clock: { ...clock, uptime: time.now },
      device: createDevice(controls),
      lifecycle: { ...createLifecycle(controls), ...lifecycle },
      reminders: createReminders(controls),
    };

    startBackgroundSending(services);
    phone.services = services;
    phone.session = sessionOf(services);
  }

  const phone = {
    controls,
    finish,
    disk: createDisk(),
    faults: { ...NO_FAULTS },
    crashes: [],
    set: controls.set,
    now: () => time.now() + controls.get().clockOffsetMs,
    kill: () => app.kill(),
    screen: () => screenOf(phone.session.getState()),
    status: () => selectSyncStatus(phone.session.store().getState()),
    create: (...args) => finish(phone.session.store().dispatch(createRecord(...args))),
    unlock: () => finish(phone.session.tryPin(PIN)),

    // The person opens the app.
    open() {
      controls.set({ background: false });
      startIfClosed();

      return finish(phone.session.start());
    },

    // The system starts a background run. Time stands still until the test lets it pass, as with `finish`.
    wake() {
      startIfClosed();

      return wake();
    },

    // Names the person who will enter her password on the agency's page.
    async chooseUser(name) {
      signingIn = await world.get('users', world.staff[name].id);
    },

    async signIn(name) {
      await phone.chooseUser(name);
      await phone.open();
      await finish(phone.session.signIn(agency.code));
      await finish(phone.session.choosePin(PIN));
      await time.pass(MINUTE);
    },
  };

  return phone;
}
