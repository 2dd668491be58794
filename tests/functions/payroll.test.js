import { expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { newAgency } from '#tests/support/agency.js';
import { closeOpenPeriod, setUpPayroll } from '#tests/support/payroll.js';
import { csvRows } from '#tests/support/reports.js';

async function agencyWithWork() {
  const agency = await newAgency();
  const from = agency.day(-28);

  await agency.add('locations');
  await setUpPayroll(agency, { from, adpCompanyCode: 'xyz' });

  const maria = await agency.addMember();
  const work = (offset, hours) => {
    const inAt = agency.time('08:00', offset);

    return agency.add('visits', { day: agency.day(offset), inAt, outAt: inAt + hours * HOUR }, { author: maria });
  };

  await agency.put('users', { ...(await agency.get('users', maria.id)), employeeNo: '1041' });
  await work(-27, 4);

  return { agency, from, work, call: (...args) => agency.callAs(agency.supervisor, ...args) };
}

test('of two supervisors who close at once, one does, and each worker has one statement', async () => {
  const { agency, from, call } = await agencyWithWork();
  const priya = await agency.addMember({ role: 'supervisor', name: 'Priya Nair' });
  const { fingerprint } = await call('viewPayPeriod', { from });
  const outcomes = await Promise.allSettled(
    [agency.supervisor, priya].map((member) => agency.callAs(member, 'closePayPeriod', { from, fingerprint })),
  );

  expect(outcomes.map(({ status, reason }) => reason?.details.reason ?? status).sort()).toEqual([
    'crossed',
    'fulfilled',
  ]);
  expect(await agency.all('payStatements')).toMatchObject([{ from, weeks: [{ regular: 4 }] }]);
  expect((await call('viewPayPeriod', { from })).period).toMatchObject({ hours: 4, workerCount: 1 });
});

test('a late visit reaches the next period’s file, and each step is in the audit trail', async () => {
  const { agency, from, work, call } = await agencyWithWork();

  await closeOpenPeriod(agency, from);
  await work(-26, 2.5);
  await work(-10, 3);

  const id = await closeOpenPeriod(agency, agency.day(-14));
  const { name, base64 } = await call('exportPayroll', { id, layout: 'adp' });
  const { exportedAt } = await agency.get('payPeriods', id);

  await call('reopenPayPeriod', { id, reason: 'Closed too soon', seenExportAt: exportedAt });

  const trail = (await agency.all('audit')).filter(({ recordId }) => recordId === id);

  expect(name).toBe('PRXYZEPI.csv');
  expect(csvRows(Buffer.from(base64, 'base64'))).toMatchObject([{ 'File #': '1041', 'Reg Hours': '5.5' }]);
  expect(trail.map(({ action }) => action).sort()).toEqual(['closePeriod', 'export', 'reopenPeriod']);
});
