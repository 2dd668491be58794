import { MINUTE } from '#domain/calendar/days.js';
import { HOME } from '#tests/support/defaults.js';

import { EMITTER } from '../system/bridge.js';

const FIX_EVERY_MS = 1000;
// Without precise location, a phone repeats a rough position that it renews only a few times an hour.
const APPROXIMATE = { accM: 3000, ageMs: 8 * MINUTE };

/** react-native-geolocation-service and the permission modules. The person allows location when first asked. */
export function geolocation(system) {
  const { clock, isIos, showDialog } = system;
  let position = { ...HOME, accM: 8 };
  let allowed = false;
  let precise = true;
  let stopWatch = null;

  async function ask() {
    allowed ||= await showDialog({ android: 'background', ios: 'inactive' }, () => true);

    return 'granted';
  }

  function report(app, startedAt) {
    const { accM, lat, lng } = precise ? position : { ...position, ...APPROXIMATE };
    const now = isIos ? clock.now() : clock.trueNow();

    app.emit('geolocationDidChange', {
      coords: { accuracy: accM, latitude: lat, longitude: lng },
      timestamp: precise ? now : startedAt - APPROXIMATE.ageMs,
      ...(!isIos && { mocked: false }),
    });
  }

  function watch(app, startedAt = clock.now()) {
    stopWatch = clock.after(FIX_EVERY_MS, () => {
      watch(app, startedAt);
      // The permission is only for while the app is in use.
      if (allowed && position && system.presence !== 'background') report(app, startedAt);
    });
  }

  function stopObserving() {
    stopWatch?.();
    stopWatch = null;
  }

  const isGranted = (name) => allowed && (precise || name.includes('COARSE'));

  async function requestMultiplePermissions(names) {
    await ask();

    return Object.fromEntries(names.map((name) => [name, isGranted(name) ? 'granted' : 'denied']));
  }

  system.events.on('kill', stopObserving);

  return {
    controls: {
      isGpsOn: () => stopWatch !== null,
      /** Takes `{ lat, lng, accM }`, or null where no fix can be had. */
      setPosition: (given) => void (position = given),
      setPreciseLocation: (given) => void (precise = given),
    },

    modules: (app) => ({
      PermissionsAndroid: isIos
        ? null
        : { checkPermission: async (name) => isGranted(name), requestMultiplePermissions },
      RNFusedLocation: { ...EMITTER, requestAuthorization: ask, startObserving: () => watch(app), stopObserving },
      RNPermissions: { getConstants: () => ({}), requestLocationAccuracy: async () => (precise ? 'full' : 'reduced') },
    }),
  };
}
