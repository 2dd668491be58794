import { entryRemarks } from '../../supplies/reports/supply-list.js';
import { choiceTitle } from '../format.js';
import { notesOf } from './bundle.js';

/** FHIR R4 has no resource for a client's stock of a drug, so each count, receipt and removal is an Observation. */
export const supplyResources = ({ supplyEntries }, { resource, subject, authorOf, time }) =>
  supplyEntries.map((entry) =>
    resource('Observation', entry.id, {
      status: entry.voided ? 'entered-in-error' : 'final',
      category: [{ text: 'Counted drug' }],
      code: { text: `${choiceTitle(entry.entryType)}: ${entry.drugName}` },
      subject,
      effectiveDateTime: time(entry.at),
      performer: [authorOf(entry)],
      valueQuantity: { value: entry.quantity, unit: entry.unit },
      note: notesOf(entryRemarks(entry)),
    }),
  );
