import omit from 'lodash/omit.js';
import { expect, test } from 'vitest';

import { releasedAgency } from '#tests/support/released-agency.js';
import { csvRows, exportAs } from '#tests/support/reports.js';

test('after the upgrade, format 1 visits are reported with the waiver and the rule for units of their day', async () => {
  const agency = await releasedAgency(1);
  const monday = await agency.get('visits', 'monday');

  // Five minutes short of four hours is 16 started units, and only 15 by the rule that the program has now.
  await agency.asOf(Date.now(), (unit) => unit.put('visits', { ...monday, outAt: monday.outAt - 300_000 }));
  await agency.upgrade();

  const setUp = () => Promise.all([agency.get('clients', 'eleanor'), agency.get('programs', 'care')]);
  const upgraded = await setUp();
  const { bytes } = await exportAs(agency, { report: 'visitVerification', from: '2025-06-02', to: '2025-06-04' });
  const rowOf = (id) => csvRows(bytes).find((row) => row['Visit ID'] === id);

  expect(rowOf('monday')).toMatchObject({ 'Waiver ID': 'W-2024', 'Units allowed': '16', 'Units in notes': '16' });
  expect(rowOf('open')).toMatchObject({ 'Waiver ID': 'W-2025' });
  await agency.upgrade();
  expect(await setUp()).toEqual(upgraded);
});

test('the upgrade returns an acknowledged visit with no end, and a removed visit’s note, to Review', async () => {
  const agency = await releasedAgency(1);

  await agency.asOf(Date.now(), async (unit) => {
    const monday = await unit.get('visits', 'monday');
    const closed = await unit.get('alerts', 'visits_evening');

    function putAcknowledged(entity, record, flags) {
      unit.put(entity, { ...record, flags });
      unit.put('alerts', { ...closed, id: `${entity}_${record.id}`, entity, recordId: record.id, record, flags });
    }

    unit.put('visits', { ...monday, deleted: true });
    putAcknowledged('waiverNotes', await unit.get('waiverNotes', 'monday-note'), ['overUnits']);
    putAcknowledged('visits', { ...omit(monday, 'outAt', 'outLat', 'outLng'), id: 'unended' }, ['missingClockOut']);
  });
  await agency.upgrade();

  expect(await agency.get('alerts', 'visits_unended')).toMatchObject({ status: 'open', flags: ['missingClockOut'] });
  expect(await agency.get('alerts', 'waiverNotes_monday-note')).toMatchObject({
    status: 'open',
    flags: ['visitRemoved'],
  });
  expect(await agency.get('alerts', 'visits_evening')).toMatchObject({ status: 'closed' });
});
