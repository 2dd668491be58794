import { types } from 'node:util';
import mapValues from 'lodash/mapValues.js';

const direct = new WeakSet();

/** Marks a C++ module that takes and gives the app's own objects, and calls its callbacks at once. */
export function withoutCopying(module) {
  direct.add(module);

  return module;
}

/** Methods that do nothing, for what has no effect that a test could see. */
export const ignored = (names) => Object.fromEntries(names.match(/\w+/g).map((name) => [name, () => {}]));

/** What `NativeEventEmitter` calls on a module that sends events. */
export const EMITTER = ignored('addListener removeListeners');

/** A native rejection. */
export const nativeError = (code, message = code) => Object.assign(new Error(message), { code });

/**
 * Gives the function that hands a native value to the app. As on a phone, data is copied both ways, a Buffer arrives as an
 * ArrayBuffer, and promises and callbacks wait their turn on the JavaScript thread.
 */
export function createBridge({ global, post }) {
  function toNative(value) {
    if (typeof value === 'function') return (...args) => post(() => value(...args.map(toApp)));
    if (value === null || typeof value !== 'object' || types.isArrayBuffer(value)) return value;

    return Array.isArray(value) ? Array.from(value, toNative) : mapValues({ ...value }, toNative);
  }

  const promiseToApp = (promise) =>
    new global.Promise((resolve, reject) => promise.then(toNative(resolve), toNative(reject)));

  function toApp(value) {
    // Primitives and the app's own objects are not instances of this side's Object.
    if (!(value instanceof Object) || direct.has(value)) return value;
    if (typeof value === 'function') return (...args) => toApp(value(...args.map(toNative)));
    if (value instanceof Promise) return promiseToApp(value);
    if (value instanceof Error) return Object.assign(new global.Error(value.message), { code: value.code });
    if (value instanceof Uint8Array) return new global.Uint8Array(value).buffer;
    if (Array.isArray(value)) return global.Array.from(value, toApp);

    return Object.assign(new global.Object(), mapValues(value, toApp));
  }

  return toApp;
}
