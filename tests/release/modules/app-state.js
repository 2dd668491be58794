import { EMITTER } from '../system/bridge.js';

/** React Native's AppState, and Android's Back button and Headless JS tasks. */
export const appState = (system) => ({
  controls: { pressBackButton: () => system.app.emit('hardwareBackPress', {}) },

  modules(app) {
    app.on('presence', (presence) => app.emit('appStateDidChange', { app_state: presence }));

    return {
      AppState: {
        ...EMITTER,
        getConstants: () => ({ initialAppState: system.presence }),
        getCurrentAppState: (done) => done({ app_state: system.presence }),
      },
      DeviceEventManager: system.isIos ? null : { invokeDefaultBackPressHandler: system.leave },
      HeadlessJsTaskSupport: system.isIos ? null : { notifyTaskFinished: system.finishTask },
    };
  },
});
