import { addDays, MINUTE } from '#domain/calendar/days.js';
import { keptReading } from '#domain/medications/dose-readings.js';
import { doseRecord, omissionRecord } from '#domain/medications/dose-record.js';
import { DOSE_WINDOW, slotsBetween } from '#domain/medications/dose-slots.js';
import { SITES_BY_KIND } from '#domain/medications/sites.js';
import { storedInstructions } from '#domain/orders/instructions.js';
import { withVersion } from '#domain/orders/order-versions.js';
import { readingTypesOf, rulingOn } from '#domain/orders/reading-rules.js';

import { TIMEZONE } from '../seed/people.js';

const DAYS = 5;
const READINGS = { pulse: [72, 68, 56, 66, 70, 74], glucose: [184, 132, 226, 171, 148, 205] };

// Walter's newest orders, by id.
const ORDERS = {
  metoprolol: {
    ...{ drugName: 'Metoprolol', dose: 25, unit: 'mg', route: 'oral', purpose: 'Heart failure' },
    holdIf: [{ measure: 'pulse', side: 'low', limit: 60 }],
  },
  lispro: {
    ...{ drugName: 'Insulin lispro', dose: null, unit: 'units', route: 'subcutaneous', purpose: 'Type 2 diabetes' },
    siteKind: 'injection',
    slidingScale: [
      { from: 70, to: 150, dose: 0 },
      { from: 151, to: 200, dose: 2 },
      { from: 201, to: 300, dose: 4 },
      { from: 301, to: null, dose: null },
    ],
  },
  nicotine: {
    ...{ drugName: 'Nicotine', dose: 1, unit: 'patch', route: 'transdermal', purpose: 'Stopping smoking' },
    ...{ siteKind: 'patch', removeAfterHours: 24 },
  },
  docusate: {
    ...{ drugName: 'Docusate', strength: '100 mg', dose: 1, doseUpTo: 2, unit: 'capsule', route: 'oral' },
    ...{ purpose: 'Constipation', prn: true, times: [], maxPerDay: 3 },
  },
};

// Records the slot as its order says, and gives the record.
async function recordSlot(agency, { order, slot, index }, by) {
  const { version, clientId } = slot;
  const readingsTaken = [];

  for (const readingType of readingTypesOf(version)) {
    const reading = { clientId, readingType, [readingType]: READINGS[readingType][index], at: by.at };

    readingsTaken.push(keptReading(await agency.add('readings', reading, by)));
  }

  const { outcome, dose } = rulingOn(version, readingsTaken);
  const site = SITES_BY_KIND[version.siteKind]?.[index];
  const given = {
    status: 'given',
    givenAt: by.at,
    doseGiven: dose,
    site,
    ...(readingsTaken.length > 0 && { readingsTaken }),
  };

  return outcome === 'give'
    ? agency.add('medAdmins', doseRecord({ order, slot }, given), by)
    : agency.add('omissions', omissionRecord(slot, version, { reason: outcome, readingsTaken }), by);
}

/** Adds a hold limit, a sliding scale, a patch and a range, with their last few days of doses. */
export async function addReadingOrders({ agency, members, now, today, time }, shifts) {
  const since = time(DAYS, '07:00');
  const usual = { times: ['12:00'], prn: false, startDate: addDays(today, -DAYS), prescriber: 'Dr. Paul Lindqvist' };

  for (const [id, fields] of Object.entries(ORDERS)) {
    const versions = withVersion(
      null,
      { ...usual, ...fields, instructions: storedInstructions(fields) },
      since,
      TIMEZONE,
    );
    const order = await agency.add(
      'medOrders',
      { id, clientId: 'walter', versions },
      { author: members.dana, at: since },
    );
    let last = null;

    for (const [index, slot] of slotsBetween(order, since, now - DOSE_WINDOW * 0.75, TIMEZONE).entries()) {
      const at = slot.scheduledAt + 3 * MINUTE;
      const { author } = shifts.findLast(({ residents, inAt }) => residents.includes('walter') && inAt <= at);

      if (last && fields.removeAfterHours) {
        const removal = { text: 'Patch removed', patchRemoved: true, patchRemovedAt: at };

        await agency.add(
          'addenda',
          { ...removal, clientId: 'walter', day: last.day, medAdminId: last.id },
          { author, at },
        );
      }

      last = await recordSlot(agency, { order, slot, index }, { author, at });
    }
  }
}
