import { EMITTER, ignored, withoutCopying } from '../system/bridge.js';

const constants = (values) => ({ getConstants: () => values });
const answers = (value) => (done) => done(value);
const VERSION = { isTesting: false, reactNativeVersion: { major: 0, minor: 86, patch: 3 } };

const IOS = {
  AccessibilityManager: {
    ...ignored('announceForAccessibility announceForAccessibilityWithOptions'),
    getCurrentReduceMotionState: answers(false),
    getCurrentVoiceOverState: answers(false),
  },
  KeyboardObserver: EMITTER,
  ModalManager: EMITTER,
  PlatformConstants: constants({ ...VERSION, interfaceIdiom: 'phone', osVersion: '26.0', systemName: 'iOS' }),
  StatusBarManager: {
    ...EMITTER,
    ...constants({ HEIGHT: 47 }),
    ...ignored('setHidden setNetworkActivityIndicatorVisible setStyle'),
  },
};

const ANDROID = {
  AccessibilityInfo: {
    ...ignored('announceForAccessibility'),
    isReduceMotionEnabled: answers(false),
    isTouchExplorationEnabled: answers(false),
  },
  DialogManagerAndroid: {},
  PlatformConstants: constants({ ...VERSION, Model: 'Pixel 9', Release: '16', uiMode: 'normal', Version: 36 }),
  SoundManager: ignored('playTouchSound'),
  StatusBarManager: { ...constants({ HEIGHT: 47 }), ...ignored('setColor setHidden setStyle setTranslucent') },
};

// Modules that React Native looks for but does not need, the other platform's among them.
const ABSENT = ['FrameRateLogger', 'NativePerformanceCxx', ...Object.keys({ ...IOS, ...ANDROID })];

function dimensions({ width, height }, isIos) {
  const size = { width, height, scale: 1, fontScale: 1 };

  return isIos ? { screen: size, window: size } : { screenPhysicalPixels: size, windowPhysicalPixels: size };
}

/** React Native's own modules that keep no state. */
export const reactNative = ({ frame, isIos, problems }) => ({
  modules: (app) => ({
    ...Object.fromEntries(ABSENT.map((name) => [name, null])),
    ...(isIos ? IOS : ANDROID),
    Appearance: { ...EMITTER, getColorScheme: () => 'light' },
    DeviceInfo: constants({ Dimensions: dimensions(frame, isIos) }),
    ExceptionsManager: { reportException: ({ isFatal, message }) => isFatal && problems.push(`Fatal: ${message}`) },
    I18nManager: constants({ doLeftAndRightSwapInRTL: true, isRTL: false }),
    ImageLoader: {},
    NativeDOMCxx: app.fabric.dom,
    NativeMicrotasksCxx: withoutCopying({ queueMicrotask: (task) => queueMicrotask(task) }),
    // A flag that gets no answer keeps its default.
    NativeReactNativeFeatureFlagsCxx: withoutCopying(new Proxy({}, { get: () => () => null })),
    SourceCode: constants({
      scriptURL: isIos ? 'file:///Porchlight.app/main.jsbundle' : 'assets://index.android.bundle',
    }),
  }),
});
