import once from 'lodash/once.js';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { requestLocationAccuracy } from 'react-native-permissions';

const IS_IOS = Platform.OS === 'ios';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const OLDEST_FIX_MS = 10_000;

const WATCH_OPTIONS = {
  accuracy: { android: 'high', ios: 'best' },
  enableHighAccuracy: true,
  // The defaults, 100 m and 10 s, would give someone standing still a single rough fix.
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 500,
  // GPS alone will do when network location is off, as in airplane mode.
  forceRequestLocation: true,
  // If Android's offer to switch location on were accepted after the watch had ended, GPS would never stop.
  showLocationDialog: false,
};

function reasonFor({ code, message }) {
  if (code === PositionError.PERMISSION_DENIED) return 'denied';
  if (code === PositionError.SETTINGS_NOT_SATISFIED) return 'disabled';
  // Android uses this code only when location is switched off. iOS also uses it for "no fix yet".
  if (code === PositionError.POSITION_UNAVAILABLE && (!IS_IOS || /turned off/.test(message))) return 'disabled';

  return 'unavailable';
}

export const location = {
  async requestPermission() {
    if (IS_IOS) {
      const status = await Geolocation.requestAuthorization('whenInUse');

      if (status !== 'granted') return status === 'restricted' ? 'denied' : status;

      // With Precise Location off, iOS offers to allow it once, in the words that Info.plist has under this key.
      // The request rejects when iOS will not show the offer.
      const accuracy = await requestLocationAccuracy({ purposeKey: 'VerifyVisit' }).catch(() => 'reduced');

      return accuracy === 'full' ? 'granted' : 'approximate';
    }

    const answers = await PermissionsAndroid.requestMultiple([FINE, COARSE]);

    if (answers[FINE] === 'granted') return 'granted';

    return answers[COARSE] === 'granted' ? 'approximate' : 'denied';
  },

  watch(onFix, onError) {
    const earliest = Date.now() - OLDEST_FIX_MS;

    const watchId = Geolocation.watchPosition(
      ({ coords, timestamp, mocked = false }) => {
        // iOS opens with its last fix, perhaps from the previous home, and marks an invalid one by negative accuracy.
        // Android's times come from satellites, so they cannot be compared with the phone's clock.
        if (IS_IOS && (timestamp < earliest || coords.accuracy < 0)) return;
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accM: coords.accuracy,
          at: Math.round(timestamp),
          mocked,
        });
      },
      (error) => onError(reasonFor(error)),
      WATCH_OPTIONS,
    );

    // The library reuses ids, so a second call could end someone else's watch.
    return once(() => Geolocation.clearWatch(watchId));
  },

  async openSettings() {
    // With precise location already allowed, what is left to change on Android is the phone's own location switch.
    const permitted = !IS_IOS && (await PermissionsAndroid.check(FINE));

    await (permitted ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS') : Linking.openSettings());
  },
};
