import { NativeModules, Platform } from 'react-native';

export const IS_IOS = Platform.OS === 'ios';

/** Puts a fake where a library looks for its native half. Call it before the library loads. */
export function fakeNativeModule(name, methods) {
  NativeModules[name] = { addListener() {}, removeListeners() {}, getConstants: () => ({}), ...methods };

  return NativeModules[name];
}

/** An error as React Native builds it from a native rejection. */
export const nativeError = (code, message = code) => Object.assign(new Error(message), { code });
