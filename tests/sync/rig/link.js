import { backendError } from '#src/firebase/errors.js';

const isCutOff = ({ airplane, silentNetwork }) => airplane || silentNetwork;
const unreachable = () => backendError({ code: 'unavailable' });

/**
 * The backend as one run of the app reaches it, over a network with delays and faults. Timers set with `after` end when
 * the app is killed, but a request that has left the phone still reaches the server.
 */
export function createLink({ time, random, count }, device, after) {
  const { controls, faults } = device;
  const hop = () => random.between(20, 400);

  function answer(deliver, reject, writes) {
    const lost = isCutOff(controls.get()) || random.chance(faults.lostAnswers);

    if (lost && writes) count('answers to writes lost');
    if (!lost) deliver();
    else if (controls.get().airplane || (!controls.get().silentNetwork && random.chance(0.5))) reject(unreachable());
  }

  const request =
    (name, methodOf, { writes = false } = {}) =>
    (...args) =>
      new Promise((resolve, reject) => {
        const { connection } = device;
        // The server stamps a write when it arrives, and may commit it much later.
        const lag = writes ? faults.commitLagMs : 0;

        device.onRequest?.(name, ...args);
        if (controls.get().airplane) reject(unreachable());
        if (isCutOff(controls.get())) return;
        if (lag > 0) count('writes visible late');

        time.after(hop() + lag, async () => {
          const outcome = methodOf(connection(time.now() - lag))(...args);

          await outcome.catch(() => {});
          after(hop(), () => answer(() => resolve(outcome), reject, writes));
        });
      });

  // Like the SDK's, a listener falls silent without a signal and starts over when it returns.
  function listen(agencyId, target, onChange, onError) {
    let stop;

    function tune(cutOff) {
      const delay = hop();
      let ended = false;
      const later =
        (handler) =>
        (...args) =>
          after(delay, () => ended || handler(...args));
      const { documents } = device.connection(time.now());

      stop?.();

      const end = cutOff
        ? later(onChange)([], false)
        : documents.listen(agencyId, target, later(onChange), later(onError));

      stop = () => {
        ended = true;
        end();
      };
    }

    const unwatch = controls.watch(isCutOff, tune);

    function close() {
      listening.delete(close);
      unwatch();
      stop();
    }

    tune(isCutOff(controls.get()));
    listening.add(close);

    return close;
  }

  const listening = new Set();

  return {
    auth: { ready: request('ready', ({ auth }) => auth.ready) },
    call: request('call', ({ call }) => call, { writes: true }),
    documents: {
      listen,
      get: request('get', ({ documents }) => documents.get),
      find: request('find', ({ documents }) => documents.find),
      write: request('write', ({ documents }) => documents.write, { writes: true }),
    },
    close: () => [...listening].forEach((close) => close()),
  };
}
