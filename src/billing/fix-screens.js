import { routes } from '#src/navigation/routes.js';

export const visitScreen = ({ visitId, visitDay }) => [routes.visit, { id: visitId, day: visitDay }];

const newNote = ({ clientId, visitId, visitDay }) => [routes.waiverNoteEditor, { clientId, visitId, day: visitDay }];

const itsAuthorization = ({ clientId, authorizationId: id }) => [routes.authorizationEditor, { clientId, id }];

/**
 * For each problem, the route and params of the screen where it is fixed.
 *
 * @type {Record<string, (finding: import('#domain/billing/findings.js').Finding) => [string, object]>}
 */
export const fixScreens = {
  noClockOut: ({ visitId, visitDay }) => [routes.timeCorrection, { id: visitId, day: visitDay }],
  openFlag: ({ reviewIds }) => [routes.reviewItem, { ids: reviewIds.slice(0, 1) }],
  noCode: newNote,
  noNote: newNote,
  fewerInNotes: ({ clientId, note }) => [routes.waiverNote, { clientId, ...note }],
  noSignature: ({ clientId, visitId, visitDay }) => [routes.signature, { clientId, visitId, day: visitDay }],
  noAuthorization: ({ clientId, serviceCode, day }) => [routes.authorizationEditor, { clientId, serviceCode, day }],
  mixedUnits: itsAuthorization,
  overAuthorization: itsAuthorization,
  expiredCredential: ({ userId }) => [routes.teamMember, { id: userId }],
};
