import { OVERLAP } from '#src/sync/streams.js';

/**
 * What the hand-over card showed for one client. It is kept on the phone, so that the next visit's card goes by what this
 * phone knew and not by the time of the visit.
 *
 * @typedef {object} ShownNews
 * @property {number} knownAt The phone had all that reached the server by this time.
 * @property {string[]} keys The news that it had, which includes some from after that time.
 */

/** What was last shown for a visit's client before that visit, or undefined. */
export function selectShownBefore(state, { id, clientId }) {
  const kept = state.local.progress.handovers[clientId];

  return kept?.visitId === id ? kept.before : kept?.shown;
}

// Some writes become visible only minutes after their stamp.
export const selectKnownAt = (state) => Math.min(...Object.values(state.local.progress.cursors)) - OVERLAP;

/** @param {ShownNews} shown */
export const keepShown =
  (visit, shown) =>
  (dispatch, getState, { records }) => {
    const kept = { visitId: visit.id, before: selectShownBefore(getState(), visit), shown };

    // If this cannot be stored, the next visit only repeats some news.
    return records
      .merge({}, ({ handovers }) => ({ handovers: { ...handovers, [visit.clientId]: kept } }))
      .catch(() => {});
  };
