import { createContext, useContext } from 'react';

/**
 * The app's only way to the device and the server. An entry builds it, and docs/services.md gives each one's methods.
 *
 * @typedef {object} Services
 * @property {object} backend Firebase: sign-in tokens, documents and the server's functions.
 * @property {object} storage Key-value databases, which encrypt nothing themselves.
 * @property {object} secrets The Keychain.
 * @property {object} cipher Encryption, hashing and random ids.
 * @property {object} clock The time, the phone's uptime and timers.
 * @property {object} network Whether the phone has a connection.
 * @property {object} lifecycle Whether the app is on screen.
 * @property {object} background Running while the app is off screen.
 * @property {object} biometrics Face and fingerprint unlock.
 * @property {object} location GPS and its permission.
 * @property {object} browserSignIn The agency's sign-in page, in the system browser.
 * @property {object} crashReports Error reports, with no client data.
 * @property {object} reminders Local notifications.
 * @property {object} files The file picker and the share sheet.
 * @property {object} device The app's version, the phone's languages and its dialler.
 * @property {Function} PinMap The map component.
 * @property {Function} DatePicker The system's date and time picker, as a component.
 * @property {Function} SafeArea The component that provides the screen's insets.
 * @property {boolean} [isDesk] True at the desk, which alone has the services below.
 * @property {object} [deskLayout] Page addresses, focus and the pages that only the desk has.
 * @property {object} [keyboard] Keys that are typed outside any field.
 * @property {object} [tab] The browser tab's title, and its hold on unsent work.
 * @property {Function} [Guard] A component around the screens, which stays mounted under the lock.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);
