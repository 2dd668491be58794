import { changesQuery, movedCursors, streamsOf } from './streams.js';

// Keeps the phone current between pulls. `onLive` says whether every listener is in touch with the server.
export function createListeners({ server, records, userId }, { onAccount, onLive, onBroken }) {
  const running = new Map();
  let storing = Promise.resolve();
  let live = false;

  function report() {
    const allInTouch = running.size > 0 && [...running.values()].every(({ inTouch }) => inTouch);

    if (allInTouch !== live) onLive((live = allInTouch));
  }

  function end(name) {
    running.get(name).end();
    running.delete(name);
  }

  // Resolves once the last snapshot is stored, after which no cursor moves.
  function stop() {
    [...running.keys()].forEach(end);
    report();

    return storing;
  }

  function begin(name, { target, store }) {
    const listener = { inTouch: false };
    const isRunning = () => running.get(name) === listener;

    // A listener ends at its first failure, or its next snapshot would move the cursor past the one that was lost.
    function fail(error) {
      if (!isRunning()) return;

      stop();
      onBroken(error);
    }

    async function receive(changed, inTouch) {
      if (isRunning() && changed.length > 0) await store(changed, inTouch);

      listener.inTouch = inTouch;
      report();
    }

    running.set(name, listener);
    listener.end = server.listen(
      target,
      (...snapshot) => (storing = storing.then(() => receive(...snapshot)).catch(fail)),
      (error) => (storing = storing.then(() => fail(error))),
    );
  }

  function wanted() {
    const { scope, cursors } = records.progress();
    const watch = (stream) => ({
      target: changesQuery(stream, cursors),
      store(changed, inTouch) {
        const latest = changed.reduce((most, { receivedAt }) => Math.max(most, receivedAt), 0);

        // A snapshot that the server has not confirmed may lack earlier records.
        return records.merge({ [stream.entity]: changed }, (progress) =>
          inTouch ? movedCursors(progress, [stream.key], latest) : {},
        );
      },
    });

    return new Map([
      ['user', { target: { path: ['users', userId] }, store: ([user]) => onAccount({ user }) }],
      ['agency', { target: { path: [] }, store: ([agency]) => onAccount({ agency }) }],
      ...streamsOf(scope, userId).map((stream) => [JSON.stringify(stream), watch(stream)]),
    ]);
  }

  function start() {
    const next = wanted();

    for (const name of [...running.keys()]) if (!next.has(name)) end(name);
    for (const [name, listener] of next) if (!running.has(name)) begin(name, listener);
  }

  return { start, stop, renew: () => running.size > 0 && start(), isLive: () => live };
}
