import { screenOf } from './screen.js';
import { dumpStorage } from './storage-dump.js';

export const PIN = '739154';

// What a person does with a phone. It needs no test runner, so benchmarks can use it too.
export function drivePhone(page, { hasControls = true } = {}) {
  const screen = screenOf(page);
  const heading = (name) => page.getByRole('heading', { name });
  const lock = heading(/^(Enter your PIN|.* (su|tu) PIN)$/);
  const controls = () => page.evaluate(() => window.phone.controls.get());
  const set = (changes) => page.evaluate((values) => window.phone.controls.set(values), changes);

  async function enterPin(pin = PIN) {
    for (const digit of pin) await page.getByRole('button', { name: digit, exact: true }).click();
  }

  async function unlock(pin) {
    await lock.waitFor();
    await enterPin(pin);
    await lock.waitFor({ state: 'hidden' });
  }

  async function unlockIfLocked() {
    await screen.settle();
    if (await lock.isVisible()) await unlock();
  }

  // Taps a button that opens the sign-in server's page, and logs in there.
  async function logInAfter(button, { username, password }) {
    const [popup] = await Promise.all([page.waitForEvent('popup'), screen.tap(button)]);

    await popup.getByLabel('Username').fill(username);
    await popup.getByLabel('Password').fill(password);
    await Promise.all([popup.waitForEvent('close'), popup.locator('form').evaluate((form) => form.requestSubmit())]);
  }

  async function logIn(login) {
    await screen.fill(/^(Agency code|Código de la agencia)/, login.agencyCode);
    await logInAfter(/^(Sign in|Iniciar sesión)$/, login);
  }

  return {
    ...screen,
    page,
    controls,
    set,
    enterPin,
    unlock,
    unlockIfLocked,
    logIn,
    logInAfter,
    now: () => page.evaluate(() => window.phone.services.clock.now()),
    dumpStorage: () => dumpStorage(page),

    async signIn(member, { pin, biometrics = false, setUpCode } = {}) {
      await logIn(member.login);

      if (setUpCode) {
        await screen.fill('Set-up code', setUpCode);
        await screen.tap('Continue');
      }

      await heading('Choose a PIN').waitFor();
      await enterPin(pin);
      await heading('Enter it again').waitFor();
      await enterPin(pin);
      if (hasControls && (await controls()).biometrics) await screen.tap(biometrics ? 'Turn on' : 'Not now');
      await page.getByRole('tablist').or(page.getByRole('navigation')).first().waitFor();
    },

    async advance(ms, { unlock: unlocks = true } = {}) {
      await set({ skippedMs: (await controls()).skippedMs + ms });
      if (unlocks) await unlockIfLocked();
    },

    // Leaves the app, changes the time in the phone's settings and comes back.
    async setClock(at, { unlock: unlocks = true } = {}) {
      await set({ background: true });
      await set({ clockOffsetMs: new Date(at) - Date.now() - (await controls()).skippedMs });
      await set({ background: false });
      if (unlocks) await unlockIfLocked();
    },

    async restart({ unlock: unlocks = true } = {}) {
      await page.reload();
      if (unlocks) await unlock();
    },
  };
}
