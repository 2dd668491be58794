import { needsTimes } from '../../../domain/visits/visit-span.js';
import { keepAlertInStep } from '../records/alerts.js';
import { annotate } from '../records/commit.js';

const NEEDS_CORRECTING = {
  visits: (unit, visit) => needsTimes(visit),
  waiverNotes: async (unit, note) => !note.voided && (await unit.get('visits', note.visitId)).deleted,
};

// In format 1 a supervisor could acknowledge a visit that counts for nothing, or a removed visit's note, and so hide it.
export const unpaidWorkStep = {
  title: 'Return unpaid visits, and the notes of removed visits, to Review',
  collection: 'alerts',

  async upgrade(unit, { id, entity, recordId }) {
    const record = NEEDS_CORRECTING[entity] && (await unit.get(entity, recordId));

    if (!record || record.deleted || !(await NEEDS_CORRECTING[entity](unit, record))) return;

    const flagged = await annotate(unit, entity, record);

    if ((await unit.get('alerts', id)).status !== 'open') await keepAlertInStep(unit, entity, flagged);
  },
};
