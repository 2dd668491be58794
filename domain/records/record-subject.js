import isNil from 'lodash/isNil.js';
import omitBy from 'lodash/omitBy.js';
import pick from 'lodash/pick.js';

import { visitSpan } from '../visits/visit-span.js';

/**
 * Enough of a record to name it in one line and to open it. Audit entries and decisions carry one, since the phone that
 * shows them may not hold the record.
 *
 * @typedef {object} Subject
 * @property {string} id It also has whichever of the record's `LOCATING_FIELDS` are set.
 * @property {string} [what] The drug, behavior, goal, place, program or person that the record is about.
 * @property {number} [at] When the care happened or was due. Set-up records have none.
 * @property {number} [until] When a visit, or the time that a request asks for, ended.
 * @property {string} [authorName] Who gave the care.
 * @property {true} [removed]
 */

const LOCATING_FIELDS = [
  ...['id', 'day', 'clientId', 'clientName', 'userId', 'programId'],
  ...['visitId', 'orderId', 'slotId', 'goalId', 'medAdminId', 'waiverNoteId'],
];

const NAMING_FIELDS = ['drugName', 'type', 'title', 'label', 'name', 'displayName'];

const whatOf = (record) =>
  NAMING_FIELDS.map((field) => record[field]).find(Boolean) ?? (record.versions?.at(-1) ?? record.source)?.drugName;

function careOf(entity, record) {
  const { start, end } = visitSpan(record);
  const at = start ?? record.givenAt ?? record.scheduledAt ?? record.startAt ?? record.at ?? record.createdAt;

  return {
    at,
    until: end,
    authorName: record.authorName,
    ...(entity === 'waiverNotes' && { what: record.serviceCode }),
  };
}

/** @returns {Subject} */
export const subjectOf = (entity, record) =>
  omitBy(
    {
      ...pick(record, LOCATING_FIELDS),
      what: whatOf(record),
      removed: record.deleted || null,
      ...(record.day && careOf(entity, record)),
    },
    isNil,
  );

/** The Subject of a Review item. A missed dose has no record of its own, so it is its order at the time of the slot. */
export function subjectOfItem({ entity, record, slot }) {
  const subject = subjectOf(entity, record);

  return slot ? { ...subject, what: slot.drugName, at: slot.scheduledAt, day: slot.day, slotId: slot.id } : subject;
}
