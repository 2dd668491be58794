import { EMITTER, ignored } from '../system/bridge.js';

const ANIMATION_MS = 200;

/** React Native's native animations. Nothing moves, and each one ends after the same short time. */
export const animated = ({ clock }) => ({
  modules() {
    const running = new Map();

    function end(id, result) {
      running.get(id)?.(result);
      running.delete(id);
    }

    const module = {
      ...EMITTER,
      ...ignored(`
        addAnimatedEventToView connectAnimatedNodes connectAnimatedNodeToView createAnimatedNode
        disconnectAnimatedNodeFromView disconnectAnimatedNodes dropAnimatedNode extractAnimatedNodeOffset
        finishOperationBatch flattenAnimatedNodeOffset getValue removeAnimatedEventFromView restoreDefaultValues
        setAnimatedNodeOffset setAnimatedNodeValue startListeningToAnimatedNodeValue startOperationBatch
        stopListeningToAnimatedNodeValue
      `),
      stopAnimation: (id) => end(id, { finished: false }),

      startAnimatingNode(id, node, { toValue }, onEnd) {
        running.set(id, onEnd);
        clock.after(ANIMATION_MS, () => end(id, { finished: true, value: toValue }));
      },
    };

    return { NativeAnimatedModule: module, NativeAnimatedTurboModule: module };
  },
});
