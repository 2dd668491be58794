import { i18n } from '#src/i18n/i18n.js';

export const location = {
  // The browser asks its question at the first reading, and `watch` reports a refusal.
  requestPermission: async () =>
    (await navigator.permissions.query({ name: 'geolocation' })).state === 'denied' ? 'denied' : 'granted',

  watch(onFix, onError) {
    const id = navigator.geolocation.watchPosition(
      ({ coords, timestamp }) =>
        onFix({ lat: coords.latitude, lng: coords.longitude, accM: coords.accuracy, at: timestamp, mocked: false }),
      (error) => onError(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { enableHighAccuracy: true },
    );

    return () => navigator.geolocation.clearWatch(id);
  },

  openSettings: async () => window.alert(i18n.t('browser:allow.location')),
};
