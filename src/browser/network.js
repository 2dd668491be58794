import { onWindow } from './events.js';

export const network = {
  subscribe(listener) {
    const report = () => listener(navigator.onLine);
    const first = setTimeout(report);
    const stop = onWindow(['online', 'offline'], report);

    return () => {
      clearTimeout(first);
      stop();
    };
  },
};
