import { explainRefusal } from '#src/errors/explain-refusal.js';
import { callServer, keepAgency } from '#src/store/server-requests.js';

/**
 * Changes the agency's settings. `seen` has them as the supervisor saw them. Only the server writes settings, so this
 * needs a connection and is never queued.
 */
export const updateAgency = (changes, seen) => async (dispatch) => {
  const agency = await dispatch(callServer('updateAgency', { changes, seen })).catch(
    explainRefusal({ changed: 'agency:settings.crossed' }),
  );

  await dispatch(keepAgency(agency));
};
