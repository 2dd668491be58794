import { expect, test } from 'vitest';

import { createLock } from './lock.js';
import { events, screenOf } from './reducer.js';
import { createSessionState } from './state.js';

test('a new PIN is in the Keychain before the app opens, so that a restart cannot lose it', async () => {
  let stored;
  const services = {
    biometrics: { kind: async () => null },
    cipher: { randomId: () => 'salt', stretch: async () => 'hash' },
    secrets: { set: async (name, text) => (stored = JSON.parse(text)) },
    storage: { open() {} },
  };
  const state = createSessionState(services);
  const changes = [];

  await state.apply(events.signedIn({ user: { id: 'maria', active: true }, agency: { id: 'river' } }));
  await state.apply(events.vaultChanged('open'));
  state.subscribe(() => changes.push([screenOf(state.getState()), stored.pin]));
  await createLock(services, state).choosePin('482915');

  expect(changes).toEqual([['app', { salt: 'salt', hash: 'hash' }]]);
});
