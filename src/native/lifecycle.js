import { AppState } from 'react-native';

const STATES = ['active', 'inactive', 'background'];

export const lifecycle = {
  current: () => (STATES.includes(AppState.currentState) ? AppState.currentState : 'active'),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (STATES.includes(state)) listener(state);
    });

    return () => subscription.remove();
  },
};
