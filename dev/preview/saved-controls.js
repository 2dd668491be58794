import { createControls, DEFAULT_CONTROLS } from '../stand-ins/controls.js';

export const controlKey = (phoneId, name) => `phone-${phoneId}-control-${name}`;

/**
 * Keeps a phone's controls in localStorage, so that they survive a reload and are shared by the panel's page and the
 * phone's. Each control has its own key, so that the two pages never overwrite one another's changes.
 */
export function openControls(phoneId) {
  const names = Object.keys(DEFAULT_CONTROLS);
  const keyOf = (name) => controlKey(phoneId, name);
  const saved = names.filter((name) => localStorage.getItem(keyOf(name)) !== null);
  const read = (name) => JSON.parse(localStorage.getItem(keyOf(name)));
  const controls = createControls(Object.fromEntries(saved.map((name) => [name, read(name)])));

  window.addEventListener('storage', ({ key, newValue }) => {
    const name = names.find((candidate) => keyOf(candidate) === key);

    if (name && newValue !== null) controls.set({ [name]: read(name) });
  });

  return {
    ...controls,
    set(changes) {
      for (const [name, value] of Object.entries(changes)) localStorage.setItem(keyOf(name), JSON.stringify(value));
      controls.set(changes);
    },
  };
}
