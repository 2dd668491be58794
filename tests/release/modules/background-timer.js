import { EMITTER } from '../system/bridge.js';

/** react-native-background-timer. Its timers are native, so they also run while Android pauses JavaScript's own. */
export const backgroundTimer = ({ clock }) => ({
  modules: (app) => ({
    RNBackgroundTimer: {
      ...EMITTER,
      setTimeout: (id, ms) => void clock.after(ms, () => app.emit('backgroundTimer.timeout', id)),
    },
  }),
});
