import mapValues from 'lodash/mapValues.js';

import { backendError } from '#src/firebase/errors.js';

const isCutOff = ({ airplane, silentNetwork }) => airplane || silentNetwork;

/**
 * Wraps the real Firebase connection, so that the controls can cut it off, as airplane mode or a silent network does.
 */
export function withRadio(backend, controls) {
  const silenceEnds = () =>
    new Promise((resolve) => {
      const unwatch = controls.watch(
        ({ silentNetwork }) => silentNetwork,
        () => resolve(unwatch()),
      );
    });

  async function requireSignal() {
    if (!isCutOff(controls.get())) return;
    if (!controls.get().airplane) await silenceEnds();
    throw backendError({ code: 'unavailable' });
  }

  // A request under way when the signal goes still reaches the server, and its answer is lost.
  const overRadio =
    (request) =>
    (...args) =>
      requireSignal().then(() => request(...args).finally(requireSignal));

  function listen(agencyId, target, onChange, onError) {
    let stop;

    function reportOutOfTouch() {
      const timer = setTimeout(() => onChange([], false));

      return () => clearTimeout(timer);
    }

    function fail(error) {
      unwatch();
      onError(error);
    }

    function tune(cutOff) {
      stop?.();
      stop = cutOff ? reportOutOfTouch() : backend.documents.listen(agencyId, target, onChange, fail);
    }

    const unwatch = controls.watch(isCutOff, tune);

    tune(isCutOff(controls.get()));

    return () => {
      unwatch();
      stop();
    };
  }

  const { auth, call, documents } = backend;

  return {
    ...backend,
    auth: { ...auth, ready: overRadio(auth.ready), renew: overRadio(auth.renew), signIn: overRadio(auth.signIn) },
    call: overRadio(call),
    documents: { ...mapValues(documents, overRadio), listen },
  };
}
