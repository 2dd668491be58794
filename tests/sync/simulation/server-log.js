/**
 * Notes every transaction of a server in memory, each as [{ entity, before, after }]. The emulators cannot be watched this
 * way, so there the log stays empty and the checks that read it find nothing.
 */
export function logTransactions({ database }, everything) {
  const latest = new Map(
    Object.entries(everything).flatMap(([entity, all]) => all.map((one) => [`${entity}/${one.id}`, one])),
  );
  const log = [];

  database.watch?.((writes) =>
    log.push(
      writes.map(({ collection: entity, record: after }) => {
        const before = latest.get(`${entity}/${after.id}`);

        latest.set(`${entity}/${after.id}`, after);

        return { entity, before, after };
      }),
    ),
  );

  return log;
}

/** The Review items that a supervisor closed in a transaction, each as she saw it, with her `resolution`. */
export const closedIn = (writes) =>
  writes
    .filter(({ before, after }) => before?.status === 'open' && after.resolution)
    .map(({ before, after }) => ({ ...before, resolution: after.resolution }));
