import { parseSync, traverse } from '@babel/core';
import globals from 'globals';

const words = (text) => text.trim().split(/\s+/);

// From the source of Hermes 250829098.0.17, the engine of React Native 0.86.
export const FROM_HERMES = [
  ...Object.keys(globals.es2015),
  ...words('AggregateError BigInt BigInt64Array BigUint64Array HermesInternal Intl TextEncoder WeakRef'),
  ...words('arguments atob btoa globalThis'),
];

const FROM_REACT_NATIVE = words(`
  AbortController AbortSignal Blob CustomEvent DOMRect Element ErrorUtils Event EventTarget File FileReader FormData
  Headers HTMLElement Node Request Response URL URLSearchParams WebSocket XMLHttpRequest __DEV__ __d __r alert
  cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval clearTimeout console fetch navigator performance
  process queueMicrotask requestAnimationFrame requestIdleCallback self setImmediate setInterval setTimeout window
  PerformanceEventTiming PerformanceObserver __METRO_GLOBAL_PREFIX__
`);

const PRESENT = new Set([...FROM_HERMES, ...FROM_REACT_NATIVE]);

export const MISSING_MEMBERS = new Set(
  words(`
    AbortSignal.any AbortSignal.timeout Array.fromAsync Intl.DisplayNames Intl.DurationFormat Intl.ListFormat
    Intl.Locale Intl.RelativeTimeFormat Intl.Segmenter Intl.supportedValuesOf Map.groupBy Object.groupBy
    RegExp.escape URL.canParse URL.parse Uint8Array.fromBase64 Uint8Array.fromHex
  `),
);

const dottedName = (node) =>
  node.type === 'MemberExpression' ? `${node.object.name}.${node.property.name}` : node.name;

/** What compiled code uses that a phone lacks. A name that the same file tests with `typeof` counts as handled. */
export function missingOnPhone(code) {
  const used = new Set();
  const tested = new Set();

  traverse(parseSync(code, { babelrc: false, configFile: false, sourceType: 'script' }), {
    Program({ scope }) {
      for (const name of Object.keys(scope.globals)) if (!PRESENT.has(name)) used.add(name);
    },
    MemberExpression({ node, key }) {
      if (MISSING_MEMBERS.has(dottedName(node))) used.add(dottedName(node));
      if (key === 'callee' && node.property.name === 'toSorted') used.add('.toSorted()');
    },
    UnaryExpression({ node }) {
      if (node.operator === 'typeof') tested.add(dottedName(node.argument));
    },
  });

  return [...used].filter((name) => !tested.has(name));
}
