import pick from 'lodash/pick.js';

import { FACT_FIELDS } from '../../../domain/events/events.js';
import { isSupervisor } from '../../../domain/records/access.js';
import { subjectOf } from '../../../domain/records/record-subject.js';
import { changedFields, nextUpdatedAt, valuesOf } from '../../../domain/records/revisions.js';
import { audit } from '../records/audit.js';
import { tellAuthor } from '../records/decisions.js';
import { reviseReviewItem } from '../records/review-items.js';
import { randomId } from '../records/stored.js';

// Suspected abuse may first be saved as another kind of event, which the client's other workers can read. A report of abuse then
// replaces it: the event's words and history move to that report, and an empty removed record overwrites each phone's copy.

const mayReplace = (user, report, event) =>
  event.clientId === report.clientId && (event.userId === user.id || isSupervisor(user));

// Phones need these fields to find their copy, and a repeated push needs the revisions.
const emptied = (event, now) => ({
  ...pick(event, 'id', 'agencyId', 'clientId', 'day', 'pastDays', 'createdAt', 'firstReceivedAt'),
  deleted: true,
  updatedAt: nextUpdatedAt(event, now),
  rev: randomId(),
  pastRevs: [...(event.pastRevs ?? []), event.rev],
});

async function moveIntoReport(unit, { event, report, annotate }) {
  const actor = await unit.get('users', report.userId);

  if (!event || event.deleted || !mayReplace(actor, report, event)) return;

  const fields = changedFields(event, valuesOf(report, [...FACT_FIELDS, 'told']));
  const change = { reason: null, before: valuesOf(event, fields), after: valuesOf(report, fields) };
  const entry = { at: unit.now, userId: actor.id, authorName: actor.displayName, ...change };
  const alert = await unit.get('alerts', `seriousEvents_${event.id}`);

  await annotate(unit, 'abuseReports', report, {
    history: [...(event.history ?? []), entry, ...(report.history ?? [])],
    closings: [...(event.closings ?? []), ...(report.closings ?? [])],
    ...(event.userId !== actor.id && { firstReportedBy: event.authorName }),
  });
  unit.put('seriousEvents', emptied(event, unit.now));
  // The report's own alert takes over.
  if (alert?.status === 'open') reviseReviewItem(unit, 'alerts', alert, { status: 'closed' });
  tellAuthor(unit, { entity: 'seriousEvents', before: event, record: { ...event, deleted: true }, actor });
  audit(unit, {
    actor,
    action: 'edit',
    entity: 'abuseReports',
    recordId: report.id,
    recordDay: report.day,
    clientId: report.clientId,
    subjectId: event.userId,
    subject: subjectOf('abuseReports', report),
    ...change,
  });
}

/** Only an event's author or a supervisor may replace it. */
export async function replacingRefusal(unit, { before, after: report, user }) {
  const event = !before && report.replacesEventId && (await unit.get('seriousEvents', report.replacesEventId));

  return event && !event.deleted && !mayReplace(user, report, event) ? 'notAllowed' : null;
}

export async function hideReplacedEvent(unit, report, { before, annotate }) {
  if (before || !report.replacesEventId) return;

  await moveIntoReport(unit, { event: await unit.get('seriousEvents', report.replacesEventId), report, annotate });
}

/** If both needed approval, a supervisor may accept the event after the report that replaces it. */
export async function hideIfReplaced(unit, event, { before, actor, annotate }) {
  if (before || actor.id === event.userId) return;

  const [report] = await unit.find('abuseReports', [['replacesEventId', '==', event.id]]);

  if (report) await moveIntoReport(unit, { event, report, annotate });
}
