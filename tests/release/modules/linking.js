import { EMITTER } from '../system/bridge.js';

/** React Native's Linking. */
export function linking({ isIos }) {
  const opened = [];
  const open = async (target) => void opened.push(target);
  const module = { ...EMITTER, getInitialURL: async () => null, openSettings: () => open('settings'), openURL: open };

  return {
    controls: { openedLinks: () => opened },
    modules: () => ({
      IntentAndroid: isIos ? null : { ...module, sendIntent: open },
      LinkingManager: isIos ? module : null,
    }),
  };
}
