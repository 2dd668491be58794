import { explainRefusal } from '#src/errors/explain-refusal.js';
import { callServer, keepCopies } from '#src/store/server-requests.js';

const REASONS = [
  'changed',
  'lastSupervisor',
  'unknownProgram',
  'supervisorAccount',
  'signInTaken',
  'employeeNoTaken',
  'credentialChanged',
  'tooManyCredentials',
];

const explain = explainRefusal(Object.fromEntries(REASONS.map((reason) => [reason, `team:refusal.${reason}`])));

// Only the server writes a member's document, so a change needs a connection and is never queued.
const memberChange = (callable) => (request) => async (dispatch) => {
  const changed = await dispatch(callServer(callable, request)).catch(explain);

  await dispatch(keepCopies({ users: [changed].flat() }));
};

export const updateMember = memberChange('updateMember');
export const linkMember = memberChange('linkMember');
export const saveCredential = memberChange('saveCredential');
