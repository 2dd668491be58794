import { NativeModules } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';

export const clock = {
  now: () => Date.now(),

  // `performance.now()` stops while the phone sleeps, on both platforms, so this is a native module of the app's own.
  uptime: () => NativeModules.Uptime.now(),

  // These timers run while the app is off screen but not while it is suspended, so callers also check the time on return.
  after(ms, callback) {
    const timer = BackgroundTimer.setTimeout(callback, Math.max(0, ms));

    return () => BackgroundTimer.clearTimeout(timer);
  },
};
