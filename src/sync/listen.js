import isEqual from 'lodash/isEqual.js';

import { changesQuery, movedCursors, streamsOf } from './streams.js';

/**
 * Firestore listeners on the user, the agency and every stream, which bring changes between pulls. `onListening` is told
 * whether all of them are connected to the server, and `onBroken` that one has failed and all have stopped. `onChanges` gets
 * the entity and the records of each snapshot that has been stored.
 */
export function createListeners({ server, records, userId }, { onAccount, onChanges, onListening, onBroken }) {
  const running = new Map();
  let storing = Promise.resolve();
  let listening = false;

  function report() {
    const allConnected = running.size > 0 && [...running.values()].every(({ connected }) => connected);

    if (allConnected !== listening) onListening((listening = allConnected));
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
    const listener = { connected: false };
    const isRunning = () => running.get(name) === listener;

    // Listening stops at the first failure. Otherwise the next snapshot would move the cursor past one that was not stored.
    function fail(error) {
      if (!isRunning()) return;

      stop();
      onBroken(error);
    }

    async function receive(changed, connected) {
      if (isRunning() && changed.length > 0) await store(changed, connected);

      listener.connected = connected;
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
      async store(changed, connected) {
        const latest = changed.reduce((most, { receivedAt }) => Math.max(most, receivedAt), 0);

        // A snapshot from the SDK's cache may lack earlier records, so it moves no cursor. Nor does one from a stream that a
        // change of scope has just ended, since its key may now stand for other parties.
        await records.merge({ [stream.entity]: changed }, (progress) =>
          connected && streamsOf(progress.scope, userId).some((one) => isEqual(one, stream))
            ? movedCursors(progress, [stream.key], latest)
            : {},
        );
        onChanges(stream.entity, changed);
      },
    });

    return new Map([
      ['user', { target: { path: ['users', userId] }, store: ([user]) => onAccount({ user }) }],
      ['agency', { target: { path: [] }, store: ([agency]) => onAccount({ agency }) }],
      ...streamsOf(scope, userId).map((stream) => [JSON.stringify(stream), watch(stream)]),
    ]);
  }

  // Starts the listeners that the scope calls for, and ends those that it no longer does.
  function start() {
    const next = wanted();

    for (const name of [...running.keys()]) if (!next.has(name)) end(name);
    for (const [name, listener] of next) if (!running.has(name)) begin(name, listener);
  }

  return { start, stop, renew: () => running.size > 0 && start(), isListening: () => listening };
}
