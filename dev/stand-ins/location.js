const FIX_INTERVAL_MS = 500;

export const createLocation = (controls, clock) => ({
  requestPermission: async () => controls.get().permission,

  openSettings: () => controls.set({ notice: 'Opened the location settings' }),

  watch(onFix, onError) {
    const timer = setInterval(() => {
      const { permission, noFix, position, accuracy, mocked } = controls.get();

      // An iPhone's approximate position is minutes old, and the adapter drops it.
      if (permission === 'approximate') return;
      if (permission !== 'granted') onError(permission);
      else if (!noFix) onFix({ lat: position.lat, lng: position.lng, accM: accuracy, at: clock.now(), mocked });
    }, FIX_INTERVAL_MS);

    return () => clearInterval(timer);
  },
});
