import { expect, test } from 'vitest';

import { instantOf } from '#domain/calendar/days.js';
import { entities } from '#domain/records/registry.js';
import { correction } from '#domain/visits/corrections.js';
import { pushAs } from '#tests/support/push-as.js';
import { releasedAgency } from '#tests/support/released-agency.js';
import { csvRows, exportAs } from '#tests/support/reports.js';

import { openEmulatorPhone } from './rig/emulator-phone.js';

const JUNE = { from: '2025-06-01', to: '2025-06-30' };

async function upgradedAgency() {
  const agency = await releasedAgency(1);

  await agency.upgrade();

  return agency;
}

async function hoursByWorker(agency) {
  const rows = csvRows((await exportAs(agency, { report: 'timesheet', ...JUNE })).bytes);

  return Object.fromEntries(rows.filter(({ Row }) => Row === 'Worker total').map((row) => [row.Worker, row.Hours]));
}

test('an agency stored in format 1 opens whole on a phone', async () => {
  const agency = await upgradedAgency();
  const phone = await openEmulatorPhone(agency, agency.staff.maria);
  const ids = async (...query) => (await phone.read(...query)).map(({ id }) => id).sort();

  await expect.poll(() => ids('clients')).toEqual(['eleanor', 'ruth']);
  await expect.poll(() => ids('notes')).toEqual(['walk']);
  await expect.poll(() => ids('visits', { userId: agency.staff.maria.id })).toEqual(['crossed', 'monday', 'open']);
  await expect
    .poll(() => ids('medOrders', { clientId: 'eleanor' }))
    .toEqual(['bactrim', 'lisinopril', 'metformin', 'silvadene', 'tylenol']);
  expect(phone.crashes).toEqual([]);
});

test('its reports hold all that was recorded', async () => {
  const agency = await upgradedAgency();
  const report = (name) => exportAs(agency, { report: name, clientId: 'eleanor', ...JUNE });
  const { entry } = JSON.parse((await report('fhirRecord')).bytes);
  const count = (type) => entry.filter(({ resource }) => resource.resourceType === type).length;

  expect(await hoursByWorker(agency)).toMatchObject({ 'James Okafor': '3.00', 'María Delgado': '7.00' });
  expect(csvRows((await report('visitVerification')).bytes)).toHaveLength(7);
  expect([count('Encounter'), count('MedicationAdministration')]).toEqual([5, 9]);
  for (const name of ['medicationRecord', 'auditPacket'])
    expect((await report(name)).bytes.toString('latin1', 0, 5)).toBe('%PDF-');
});

test('its records can be edited, and what waits in Review can be decided', async () => {
  const agency = await upgradedAgency();
  const { dana, maria } = agency.staff;
  const at = (time) => instantOf('2025-06-02', time, agency.timezone);
  const reason = 'Checked with the family';
  const longer = correction({ start: at('08:00'), end: at('12:30') }, { userId: dana.id, reason });

  async function decide(collection, recordId, decision) {
    const item = (await agency.all(collection)).find((one) => one.recordId === recordId && one.status === 'open');

    await agency.callAs(dana, 'resolveReview', { collection, id: item.id, decision, reason, seenAt: item.updatedAt });
  }

  await pushAs(agency, maria).edit('notes', await agency.get('notes', 'walk'), { text: 'Long park walk' });
  await pushAs(agency, dana).edit('visits', await agency.get('visits', 'monday'), longer, reason);
  await decide('alerts', 'waiting', 'approve');
  await decide('conflicts', 'given', 'apply');
  await decide('conflicts', 'held-injury', 'apply');

  expect(await agency.get('notes', 'walk')).toMatchObject({ text: 'Long park walk', category: 'activity' });
  expect(await agency.get('medAdmins', 'given')).toMatchObject({ doseGiven: 10, notes: 'Taken with juice' });
  expect(await agency.get('incidents', 'held-injury')).toMatchObject({ injury: true, authorName: 'Lena Fischer' });
  expect(await hoursByWorker(agency)).toMatchObject({ 'James Okafor': '4.50', 'María Delgado': '7.50' });
});

test('upgrading it a second time changes nothing', async () => {
  const agency = await upgradedAgency();
  // Loading the sample's trials sets off a recount of its goal, at a moment of the emulator's choosing.
  const collections = [...Object.keys(entities), 'audit'].filter((name) => name !== 'goalCounts');
  const everything = () => Promise.all(collections.map(agency.all));
  const before = await everything();

  expect((await agency.upgrade()).stdout).toContain('Maple Street Home Care is up to date.');
  expect(await everything()).toEqual(before);
});
