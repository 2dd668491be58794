import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test, vi } from 'vitest';

import { csv, HEADER, ndjson, order, patient, saved } from '#tests/support/import-files.js';

const { PUBLIC_DATA_DIR } = process.env;

vi.setConfig({ testTimeout: 60_000 });

const run = (...args) => spawnSync(process.execPath, ['admin/agency.js', 'import', ...args], { encoding: 'utf8' });
const dryRun = (...paths) => JSON.parse(run(...paths, '--dry-run', '--json').stdout);

test('a dry run needs no server and prints clients, draft orders and problems', () => {
  const roster = saved(csv(HEADER, '8,Al,Ray,2/30/1950'));
  const { clients, orders, problems, ...rest } = dryRun(roster, saved(ndjson(patient(), order())));

  expect(clients).toMatchObject([{ recordNo: '007', firstName: 'José', lastName: 'Núñez', dob: '1985-03-04' }]);
  expect(orders).toMatchObject([
    { clientId: clients[0].id, drugName: 'Sertraline 50 MG', draft: true, dose: null, route: null, times: [] },
  ]);
  expect(problems).toMatchObject([
    { file: roster, row: 2, cause: 'Date of birth is “2/30/1950”. That date is not on the calendar.' },
  ]);
  expect(rest).toEqual({});
});

test('--column matches headings and --leave-out drops rows, and neither is ignored when mistyped', () => {
  const roster = saved(csv('Key,Who,Born', '7,"Pine, Ada",3/4/1952', '8,"Client, Test",1/1/1950'));
  const columns = ['Key=recordNo', 'who=Full name', 'Born=DOB'].flatMap((match) => ['--column', match]);

  expect(run(roster, '--dry-run')).toMatchObject({ status: 1, stdout: expect.stringContaining('--column') });
  expect(dryRun(roster, ...columns, '--leave-out', '3').clients).toMatchObject([{ recordNo: '7', firstName: 'Ada' }]);
  expect(run(roster, '--dry-run', ...columns, '--leave-out', '30').stderr).toContain('names 1 row(s) and fits 0');
  expect(run(roster, '--dry-run', '--column', 'Kee=recordNo').stderr).toContain('No file has a column headed "Kee".');
});

test.each([
  [['roster.csv', '--dry-run', '--column', 'Key=ssn'], 'names no field'],
  [['absent.csv', '--dry-run'], 'Cannot read absent.csv: there is no such file.'],
  [['roster.csv'], '--agency is missing.'],
])('%j fails and says why', (args, message) => {
  expect(run(...args)).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
});

describe.skipIf(!PUBLIC_DATA_DIR)('public data (skipped where PUBLIC_DATA_DIR is unset)', () => {
  const filesIn = (name) =>
    readdirSync(path.join(PUBLIC_DATA_DIR, name)).map((one) => path.join(PUBLIC_DATA_DIR, name, one));

  test('the Synthea export gives 100 clients and 185 draft orders, and no social security number', () => {
    const { clients, orders, problems } = dryRun(...filesIn('synthea'));

    expect([clients.length, orders.filter(({ draft }) => draft).length, problems]).toEqual([100, 185, []]);
    expect(JSON.stringify(clients)).not.toMatch(/\b999-\d\d-\d{4}\b/);
  });

  test('the roster gives 25 clients, each with a program and a location', () => {
    const { clients } = dryRun(path.join(PUBLIC_DATA_DIR, 'roster.csv'));

    expect(clients.filter(({ programs, locations }) => programs.length && locations.length)).toHaveLength(25);
    expect(clients[0].recordNo).toBe('00001');
  });

  test("HL7's examples give the four active orders, the taper with its three steps", () => {
    const { orders } = dryRun(...filesIn('hl7-r4'), saved(ndjson(patient({ id: 'pat1' }))));

    expect(orders).toHaveLength(4);
    expect(orders[0].dosageText.match(/^Take \d tablets/gm)).toEqual([
      'Take 4 tablets',
      'Take 2 tablets',
      'Take 1 tablets',
    ]);
  });
});
