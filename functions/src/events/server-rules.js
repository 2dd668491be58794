import without from 'lodash/without.js';

import { EVENT_FLAGS, reopens } from '../../../domain/events/events.js';
import { hideIfReplaced, hideReplacedEvent, replacingRefusal } from './replaced-events.js';

function rulesFor(entity) {
  const flag = EVENT_FLAGS[entity];
  // A voided report keeps its flag, so that a supervisor sees the voiding too.
  const flags = () => [flag];

  return {
    flags,
    flagsWithoutParents: flags,
    raisesAgain: (raised, before, after) => raised === flag && reopens(before, after),
    stamp: (record, gathered, { before }) => (before?.closedAt && reopens(before, record) ? { closedAt: null } : {}),

    async afterDecision(unit, { recordId, flags: itemFlags, resolution }, { annotate }) {
      const { decision, reason: note, authorName, at } = resolution;
      const record = await unit.get(entity, recordId);

      if (!record || record.deleted) return null;

      if (decision === 'acknowledge') {
        const closings = [...(record.closings ?? []), { at, authorName, note }];

        return annotate(unit, entity, record, { closedAt: at, closings });
      }

      // Accepting a report that needed approval does not close it. Raising its flag afresh opens its alert.
      return decision === 'apply' && itemFlags.includes(flag)
        ? annotate(unit, entity, { ...record, flags: without(record.flags, flag) })
        : null;
    },
  };
}

export const eventServerRules = {
  seriousEvents: { ...rulesFor('seriousEvents'), after: hideIfReplaced },
  abuseReports: { ...rulesFor('abuseReports'), refusal: replacingRefusal, after: hideReplacedEvent },
};
