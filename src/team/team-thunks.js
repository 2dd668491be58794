import { isOfflineError } from '#src/errors/coded-error.js';
import { callServer, keepCopies } from '#src/store/server-requests.js';

const REASONS = ['changed', 'lastSupervisor', 'unknownProgram'];

function explained(error) {
  const reason = isOfflineError(error) ? 'offline' : error.details?.reason;
  const isExpected = reason === 'offline' || REASONS.includes(reason);

  return isExpected ? Object.assign(error, { messageKey: `team:refusal.${reason}` }) : error;
}

/**
 * Changes a team member. Only the server writes roles and assignments, so this needs a connection and is never queued.
 */
export const updateMember = (request) => async (dispatch) => {
  const member = await dispatch(callServer('updateMember', request)).catch((error) => Promise.reject(explained(error)));

  await dispatch(keepCopies({ users: [member] }));
};
