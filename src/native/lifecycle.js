import { AppState } from 'react-native';

const STATES = ['active', 'inactive', 'background'];

export const lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (STATES.includes(state)) listener(state);
    });

    return () => subscription.remove();
  },
};
