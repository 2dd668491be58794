import { EMITTER, ignored } from '../system/bridge.js';

/** @react-native-community/netinfo. */
export const netinfo = ({ internet, isIos }) => ({
  modules(app) {
    function state() {
      const isConnected = internet.isConnected();

      // Only Android says whether the internet answers. On iOS the library would ask a Google address.
      return {
        isConnected,
        type: isConnected ? 'cellular' : 'none',
        ...(!isIos && { isInternetReachable: isConnected }),
      };
    }

    app.on('connection', () => app.emit('netInfo.networkStatusDidChange', state()));

    return { RNCNetInfo: { ...EMITTER, ...ignored('configure'), getCurrentState: async () => state() } };
  },
});
