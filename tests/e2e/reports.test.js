import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';

import { homeCare, phoneOf } from '#tests/support/visits.js';

async function openReports(agency) {
  const phone = await phoneOf(agency.supervisor);

  await phone.tap('Agency', 'tab');
  await phone.tap('Reports');

  return phone;
}

test('a timesheet needs the server, and warns of unresolved visits before it is shared', async () => {
  const { agency, maria } = await homeCare();

  await agency.add('visits', { status: 'open' }, { author: maria });

  const phone = await openReports(agency);

  phone.allow(/exportReport|Failed to load resource/);
  await phone.check('reports');
  await phone.tap('Timesheet');
  await phone.set({ airplane: true });
  await phone.sees('they need a connection');
  await phone.check('report-offline');
  await phone.set({ airplane: false });

  await phone.page.route('**/exportReport', (route) => route.abort(), { times: 1 });
  await phone.tap('Make report');
  await phone.sees('The server did not answer');
  await phone.check('report-failed');
  await phone.tap('Make report');
  await phone.sees('Nothing was recorded in this period');
  await phone.check('report-empty');

  await phone.tap('Make another');
  await phone.tap('This week');
  await phone.tap('Other dates');
  await phone.check('report-dates');
  await phone.tap('Make report');
  await phone.sees('1 visit is unfinished');
  await phone.check('report-unresolved');
  expect(await readFile((await phone.download('Share')).path, 'utf8')).toContain('Still clocked in');
});

test('a client’s report asks for the client, arrives as a PDF and shows in the audit trail', async () => {
  const { agency } = await homeCare();

  await agency.add('clients', { firstName: 'Wilhelmina-José', lastName: 'Featherstonehaugh de la Peña' });
  await agency.add('medOrders', { prn: true });
  await agency.add('medAdmins');

  const phone = await openReports(agency);

  await phone.tap('Medication record');
  await phone.tap('Make report');
  await phone.sees('Choose a client.');
  await phone.check('report-no-client');
  await phone.choose('Client', 'Wilhelmina-José Featherstonehaugh de la Peña');
  await phone.tap('Make report');
  await phone.sees('Ready to share');
  await phone.check('report-ready');

  const { name, path } = await phone.download('Share');

  expect(name).toBe(`medication-record_wilhelmina-jose-featherstonehaugh-de-la-pena_${agency.day().slice(0, 7)}.pdf`);
  expect(await readFile(path, 'latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);

  await phone.tap('Back');
  await phone.sees('Payroll and billing');
  await phone.tap('Back');
  await phone.tap('Audit trail');
  await phone.sees('Exported: Report · Wilhelmina');
  await phone.check('report-audited');

  await phone.set({ language: 'es', textScale: 1.4 });
  await phone.restart({ unlock: false });
  await phone.enterPin();
  await phone.tap('Agencia', 'tab');
  await phone.tap('Informes');
  await phone.check('reports-spanish-large');
  await phone.tap('Verificación de visitas');
  await phone.check('report-spanish-large');
  await phone.tap('Crear informe');
  await phone.sees('No se registró nada');
  await phone.check('report-made-spanish-large');
});

test('an end date that does not exist stops the report at its field', async () => {
  const { agency } = await homeCare();
  const phone = await openReports(agency);

  await phone.tap('Timesheet');
  await phone.tap('Other dates');
  await phone.fill('From', '11/1/2025');
  await phone.fill('To', '11/3/2025');
  await phone.fill('To', '11/31/2025');
  await phone.tap('Make report');
  await phone.page.getByRole('alert').waitFor();
  await phone.sees("Correct the period's dates first.");
  await phone.seesNo('Nov 3, 2025');
  await phone.check('report-bad-date');
  await phone.fill('To', '11/30/2025');
  await phone.tap('Make report');
  await phone.sees('Nothing was recorded in this period');
  expect((await agency.all('audit')).filter(({ action }) => action === 'export')).toMatchObject([
    { after: { from: '2025-11-01', to: '2025-11-30' } },
  ]);
});
