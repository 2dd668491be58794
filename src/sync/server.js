const TIMEOUT = 30_000;

const failure = (code) => Object.assign(new Error(`Sync: ${code}`), { code });

// The backend as one user's sync sees it: every request has a deadline, and none starts or counts once it is closed.
export function reachServer({ backend, clock }, { userId, agencyId }) {
  let open = false;

  function request(send) {
    if (!open) return Promise.reject(failure('stopped'));

    return new Promise((resolve, reject) => {
      const cancel = clock.after(TIMEOUT, () => reject(failure('timeout')));

      send()
        .then((answer) => (open ? resolve(answer) : reject(failure('stopped'))), reject)
        .finally(cancel);
    });
  }

  return {
    setOpen: (value) => (open = value),
    ready: (role) => request(() => backend.auth.ready(userId, role)),
    push: (items) =>
      request(() => backend.call('pushChanges', { userId, sentAt: clock.now(), items }, { timeoutMs: TIMEOUT })),
    write: (writes) => request(() => backend.documents.write(agencyId, writes)),
    find: (query) => request(() => backend.documents.find(agencyId, query)),
    get: (path) => request(() => backend.documents.get([agencyId, ...path])),
    listen: (target, ...handlers) =>
      backend.documents.listen(agencyId, target.path ? { path: [agencyId, ...target.path] } : target, ...handlers),
  };
}
