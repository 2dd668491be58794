import { isLocked, isSupervisor } from '../records/access.js';

/** What the server will let this user do with an entry or a "not given" record, so that the phone offers no more. */
export function doseRights(user, entry, now) {
  const locked = isLocked('medAdmins', entry, now);
  const free = entry.userId === user.id && !locked;

  return { locked, mayChange: free || isSupervisor(user), needsReason: !free };
}
