import { FIRST_FORMAT, FORMAT } from '#domain/versions/format.js';
import { codedError } from '#src/errors/coded-error.js';
import { withDeadline } from '#src/errors/deadline.js';

const TIMEOUT = 30_000;

const stopped = () => codedError('stopped', 'Sync has stopped');

// The requests that one user's sync makes. Each has a deadline. After setOpen(false) they reject with 'stopped', also those
// under way, so that a late answer is not stored once the user has left.
export function createServerClient({ backend, clock }, { userId, agencyId }, onPushReply) {
  let open = false;

  async function request(send) {
    if (!open) throw stopped();

    const answer = await withDeadline(clock, TIMEOUT, send());

    if (!open) throw stopped();

    return answer;
  }

  // A server of format 1 would drop the fields that it does not know. It requires `sentAt`, so it turns the first call down.
  // The second call gives it no items and brings its time, without which the phone could not pull.
  async function push(outboxItems) {
    const items = outboxItems.map((item) => ({ format: FIRST_FORMAT, ...item }));
    const call = (data) => backend.call('pushChanges', { userId, format: FORMAT, ...data }, { timeoutMs: TIMEOUT });

    try {
      return await call({ phoneTime: clock.now(), items });
    } catch (error) {
      if (error.status !== 'invalid-argument') throw error;

      const reply = await call({ sentAt: clock.now(), items: [] });

      return { format: FIRST_FORMAT, ...reply, tooNew: items.map(({ opId }) => opId) };
    }
  }

  return {
    setOpen: (value) => (open = value),
    ready: (role) => request(() => backend.auth.ready(userId, role)),
    async push(items) {
      const reply = await request(() => push(items));

      onPushReply(reply);

      return reply;
    },
    write: (writes) => request(() => backend.documents.write(agencyId, writes)),
    find: (query) => request(() => backend.documents.find(agencyId, query)),
    get: (path) => request(() => backend.documents.get([agencyId, ...path])),
    listen: (target, ...handlers) =>
      backend.documents.listen(agencyId, target.path ? { path: [agencyId, ...target.path] } : target, ...handlers),
  };
}
