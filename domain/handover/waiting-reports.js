/**
 * A serious event, reaction, injury, allergy, stop or reading outside limits in a change that waits for a supervisor. Colleagues
 * may not read that change, so until it is decided the server keeps this much of it on the client, in `waitingReports`.
 *
 * @typedef {object} WaitingReport
 * @property {'eventWaiting'|'reactionWaiting'|'injuryWaiting'|'allergyWaiting'|'stopWaiting'|'readingWaiting'} kind
 * @property {string} conflictId
 * @property {string} userId Who made the change. The report also has that person's `authorName`.
 * @property {number} at When the change reached the server.
 * @property {?string} what The drug or the type of incident or event. Null for a hold of every medication.
 * @property {object} [reading] A reading's type and values.
 * @property {?string} text The author's own words.
 * @property {number} from When the reaction or injury happened, or when the stop or hold would begin.
 * @property {?number} [until] When the hold would end.
 * @property {?string} [orderId] The order that would stop, or null for all.
 */

/** The waiting stop or hold that would cover a dose of `order` at `at` if a supervisor applied it. */
export const waitingStop = (client, order, at) =>
  client?.waitingReports?.find(
    ({ kind, orderId, from, until }) =>
      kind === 'stopWaiting' && (orderId ?? order.id) === order.id && from <= at && at < (until ?? Infinity),
  );

/** The allergies that wait for a supervisor. No order is checked against them yet, so whoever gives a dose must see them. */
export const waitingAllergies = ({ waitingReports = [] }) =>
  waitingReports.filter(({ kind }) => kind === 'allergyWaiting').map(({ what }) => what);

/** The hand-over's news of a client's waiting reports. See handover.js. */
export const waitingNews = (client, { since, userId }) =>
  (client?.waitingReports ?? [])
    .filter((report) => report.userId !== userId && report.at > since)
    .map((report) => ({
      kind: report.kind,
      key: [report.conflictId, report.kind, report.at].join('@'),
      at: report.from,
      name: report.what,
      record: { ...report, clientId: client.id },
    }));
