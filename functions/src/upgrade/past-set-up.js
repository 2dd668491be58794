import sortBy from 'lodash/sortBy.js';

import { dayOf } from '../../../domain/calendar/days.js';
import { pastValuesAfter, pastWaiversAfter } from '../../../domain/clients/past-set-up.js';
import { sameValue } from '../../../domain/records/revisions.js';

// Format 1 kept no earlier values on a record, but the audit trail has each edit. The step takes the record back to how it
// began and makes the edits again, keeping `field` as the server does now.
const replayStep = ({ title, collection, field, pastAfter }) => ({
  title,
  collection,

  async upgrade(unit, record) {
    const entries = await unit.find('audit', [['recordId', '==', record.id]]);
    const edits = sortBy(
      entries.filter(({ entity, action }) => entity === collection && action === 'edit'),
      'at',
    );
    let replayed = edits.reduceRight((later, { before }) => ({ ...later, ...before }), { ...record, [field]: [] });

    for (const { after, at } of edits) {
      const edited = { ...replayed, ...after };

      replayed = { ...edited, [field]: pastAfter(replayed, edited, at, unit.agency) };
    }

    if (!sameValue(replayed[field], record[field] ?? [])) unit.put(collection, { ...record, [field]: replayed[field] });
  },
});

const pastValuesStep = (collection, title) =>
  replayStep({
    title,
    collection,
    field: 'pastValues',
    pastAfter: (before, after, at) => pastValuesAfter(collection, before, after, at),
  });

export const pastSetUpSteps = [
  replayStep({
    title: 'Recover earlier waivers from the audit trail',
    collection: 'clients',
    field: 'pastWaivers',
    pastAfter: (before, after, at, { timezone }) => pastWaiversAfter(before, after, dayOf(at, timezone)),
  }),
  pastValuesStep('programs', 'Recover earlier rules for units from the audit trail'),
  pastValuesStep('locations', 'Recover earlier places from the audit trail'),
];
