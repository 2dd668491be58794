import { ignored } from '../system/bridge.js';
import { INSETS } from '../system/fabric.js';

/** The modules that come with libraries of views: gesture-handler, maps, safe-area-context, screens and svg. */
export const views = ({ frame }) => ({
  modules: () => ({
    RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: { frame, insets: INSETS } }) },
    RNGestureHandlerModule: {
      ...ignored(`
        attachGestureHandler configureRelations createGestureHandler dropGestureHandler flushOperations
        setGestureHandlerConfig updateGestureHandlerConfig
      `),
      getModuleId: () => 1,
    },
    RNMapsAirModule: {},
    RNSModule: {},
  }),
});
