import NetInfo from '@react-native-community/netinfo';

// The library would otherwise poll a Google address. Sync finds out for itself whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  subscribe(listener) {
    let last;

    // The library also reports changes of signal strength, and each report here would restart a sync's backoff.
    return NetInfo.addEventListener(({ isConnected }) => {
      const online = isConnected !== false;

      if (online === last) return;
      last = online;
      listener(online);
    });
  },
};
