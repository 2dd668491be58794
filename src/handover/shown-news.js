import { STORING_DELAY } from '#domain/records/query.js';

/**
 * What the hand-over card showed for one client. It is kept on the phone, so that the next visit's card goes by what this
 * phone knew and not by the time of the visit.
 *
 * @typedef {object} ShownNews
 * @property {number} knownAt The phone had every record that reached the server by this time.
 * @property {string[]} keys The keys of the news that the card had, some of which is later than `knownAt`.
 */

/** Where the phone stores what each client's card has shown. */
export const shownNewsEntry = { key: 'progress/handovers', initial: { handovers: {} } };

/** What was last shown for a visit's client before that visit, or undefined. */
export function selectShownBefore(state, { id, clientId }) {
  const kept = state.storage.progress.handovers[clientId];

  return kept?.visitId === id ? kept.before : kept?.shown;
}

/**
 * The time up to which the phone surely has every record. It is earlier than the cursors, since a write can become
 * visible minutes after its stamp.
 */
export const selectKnownAt = (state) => Math.min(...Object.values(state.storage.progress.cursors)) - STORING_DELAY;

/** Stores the ShownNews of a visit's hand-over card on the phone. */
export const keepShown =
  (visit, shown) =>
  (dispatch, getState, { records }) => {
    const kept = { visitId: visit.id, before: selectShownBefore(getState(), visit), shown };

    // A failed write is ignored, since the next visit's card then only repeats some news.
    return records
      .updateProgress(({ handovers }) => ({ handovers: { ...handovers, [visit.clientId]: kept } }))
      .catch(() => {});
  };
