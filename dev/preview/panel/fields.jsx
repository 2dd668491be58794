import { createContext, use, useSyncExternalStore } from 'react';

export const ControlsContext = createContext(null);

export function useControls() {
  const { subscribe, get, set } = use(ControlsContext);

  return [useSyncExternalStore(subscribe, get), set];
}

export function Toggle({ label, name }) {
  const [values, set] = useControls();

  return (
    <label>
      {label}
      <input checked={values[name]} type="checkbox" onChange={({ target }) => set({ [name]: target.checked })} />
    </label>
  );
}

// `options` maps what the list shows to the control's value.
export function Choice({ label, name, options }) {
  const [values, set] = useControls();
  const chosen = JSON.stringify(values[name]);

  return (
    <label>
      {label}
      <select value={chosen} onChange={({ target }) => set({ [name]: JSON.parse(target.value) })}>
        {Object.entries(options).map(([text, value]) => (
          <option key={text} value={JSON.stringify(value)}>
            {text}
          </option>
        ))}
        <option hidden value={chosen}>
          Other
        </option>
      </select>
    </label>
  );
}
