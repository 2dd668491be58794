import { explainRefusal } from '#src/errors/explain-refusal.js';
import { callServer, keepCopies } from '#src/store/server-requests.js';

const REASONS = [
  'changed',
  'lastSupervisor',
  'unknownProgram',
  'employeeNoTaken',
  'credentialChanged',
  'tooManyCredentials',
];

const explain = explainRefusal(Object.fromEntries(REASONS.map((reason) => [reason, `team:refusal.${reason}`])));

// Only the server writes a member's document, so a change needs a connection and is never queued.
const memberChange = (callable) => (request) => async (dispatch) => {
  const member = await dispatch(callServer(callable, request)).catch(explain);

  await dispatch(keepCopies({ users: [member] }));
};

export const updateMember = memberChange('updateMember');
export const saveCredential = memberChange('saveCredential');
