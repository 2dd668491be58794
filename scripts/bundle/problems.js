import { missingOnPhone } from './hermes.js';

const FOR_DEVELOPMENT = /^(bench|dev|tests)\//;
const FOR_THE_DESK = /^(desk|src\/(browser|((app|components)\/)?desk)|node_modules\/(react-dom|react-native-web))\//;

// Uses by libraries that the app never reaches. Read the library's code before adding to this list.
const UNREACHED = {
  // Offline persistence, data bundles and the gRPC wire format.
  '@firebase/firestore': /^(Buffer|IDBKeyRange|ReadableStream|TextDecoder|indexedDB)$/,
  // Streaming calls and push messaging.
  '@firebase/functions': /^(Notification|ReadableStream|TextDecoder)$/,
  // A hashing helper for products that the app does not load.
  '@firebase/util': /^crypto$/,
  // Browser tracing and transports, none of which is among the app's integrations.
  '@sentry/browser': /^(addEventListener|indexedDB)$/,
  '@sentry/browser-utils': /^addEventListener$/,
  '@sentry/core': /^(DOMError|DOMException|ErrorEvent|ReadableStream|TextDecoder|URL\.canParse)$/,
  // Text direction and the list and relativetime formats, which translations must not use.
  i18next: /^Intl\.(ListFormat|Locale|RelativeTimeFormat)$/,
  // Firebase looks for IndexedDB before it calls this package.
  idb: /^(DOMException|IDB\w+|indexedDB)$/,
  // These packages test for the name first, by some means other than `typeof`.
  '@firebase/webchannel-wrapper': /^Image$/,
  re2js: /^TextDecoder$/,
  'react-hook-form': /^HTMLFormElement$/,
  // Stream operators and a hex helper that the cipher does not call.
  'readable-stream': /^AbortSignal\.any$/,
  'react-native-quick-crypto': /^(Uint8Array\.fromHex|hasHexBuiltin)$/,
  // Names that the package or its native half provides, and React Native's own branch for the web.
  '@react-navigation/native': /^REACT_NAVIGATION_DEVTOOLS$/,
  'react-native': /^(VirtualView(Mode|RenderState)|document|nativeFabricUIManager)$/,
  'regenerator-runtime': /^regeneratorRuntime$/,
};

const packageOf = (file) => file.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1];

/** Why a module of a release bundle should not go to a phone, as sentences. */
export function problemsIn({ file, code }) {
  if (FOR_DEVELOPMENT.test(file)) return [`${file} is for development and must not be in a release`];
  if (FOR_THE_DESK.test(file)) return [`${file} is for the desk and must not be in a release for phones`];

  return missingOnPhone(code)
    .filter((name) => !UNREACHED[packageOf(file)]?.test(name))
    .map((name) => `${file} uses ${name}, which a phone does not have`);
}
