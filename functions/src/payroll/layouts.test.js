import { expect, test } from 'vitest';

import { fileCautions, hoursBelowZero, lacksAdpCode } from '../../../domain/payroll/payroll-files.js';
import { sumFigures } from '../../../domain/payroll/statements.js';
import { splitName } from '../import/roster/full-name.js';
import { payrollFile } from './layouts.js';

const period = { from: '2026-06-07', to: '2026-06-20' };
const settings = { adpCompanyCode: 'XYZ', adpDoubleCode: 'D' };
const line = (figures) => ({ from: '2026-05-31', to: '2026-06-06', ...sumFigures([figures]) });
const worker = (name, employeeNo, week, adjustment, active = true) => ({
  ...{ name, nameParts: splitName(name, { firstNameFirst: true }), employeeNo, workerId: 'w', active },
  weeks: week ? [line(week)] : [],
  adjustments: adjustment ? [line(adjustment)] : [],
});
const workers = [
  worker('Maria Delgado', '0041', { regular: 40, overtime: 2.5, double: 1, travelMiles: 7.1 }, { overtime: -1 }),
  worker('Okafor, James', null, null, { regular: 2, overtime: -0.75 }, false),
  worker('=Ana María López', '0041', { regular: 8 }),
];

function fileOf(layout) {
  const { name, bytes } = payrollFile(layout, { period, workers, settings });

  return [name, ...bytes.toString().split('\r\n').slice(0, -1)];
}

test('the spreadsheet has totals with their adjustments, also below zero', () => {
  const [name, headings, ...rows] = fileOf('plain');

  expect(name).toBe('payroll_2026-06-07_2026-06-20.csv');
  expect(headings).toMatch(/^\uFEFFWorker,Employee number,/);
  expect(rows).toEqual([
    'Maria Delgado,0041,w,2026-06-07,2026-06-20,42.5,40,1.5,1,0,0,0,7.1,0,0,-1,0,Adjusts 2026-05-31 to 2026-06-06: -1 overtime',
    '"Okafor, James",,w,2026-06-07,2026-06-20,1.25,2,-0.75,0,0,0,0,0,0,2,-0.75,0,"Deactivated. Adjusts 2026-05-31 to 2026-06-06: +2 regular, -0.75 overtime"',
    `"'=Ana María López",0041,w,2026-06-07,2026-06-20,8,8,0,0,0,0,0,0,0,0,0,0,`,
  ]);
});

test('Gusto’s and ADP’s layouts have no hours below zero, and nothing before their first heading', () => {
  expect(fileOf('gusto')).toEqual([
    'payroll-gusto_2026-06-07_2026-06-20.csv',
    'first_name,last_name,regular_hours,overtime_hours,double_overtime_hours',
    'Maria,Delgado,40,1.5,1',
    'James,Okafor,2,0,0',
    `"'=Ana",María López,8,0,0`,
  ]);
  expect(fileOf('adp')).toEqual([
    'PRXYZEPI.csv',
    'Co Code,Batch ID,File #,Reg Hours,O/T Hours,Hours 3 Code,Hours 3 Amount',
    'XYZ,20260620,0041,40,1.5,D,1',
    'XYZ,20260620,,2,0,,',
    'XYZ,20260620,0041,8,0,,',
  ]);
});

test('the hours that are written as 0 make up the difference from the period', () => {
  expect(hoursBelowZero('gusto', workers)).toEqual([{ name: 'Okafor, James', regular: 0, overtime: -0.75, double: 0 }]);
  expect(hoursBelowZero('plain', workers)).toEqual([]);
});

test('the supervisor hears of each worker whom a layout may not pay rightly', () => {
  const cautions = (layout, some = workers) =>
    Object.fromEntries(fileCautions(layout, some).map(({ cause, names }) => [cause, names]));
  const james = ['Okafor, James'];
  const sameNumber = ['Maria Delgado', '=Ana María López'];

  expect(cautions('plain')).toEqual({ sameNumber });
  expect(cautions('adp')).toEqual({ noNumber: james, sameNumber, deactivated: james });
  expect(cautions('gusto')).toEqual({ unclearName: ['=Ana María López'], deactivated: james });
  expect(cautions('gusto', [worker('Mei Chen'), worker('mei chen')])).toEqual({ sameName: ['Mei Chen', 'mei chen'] });
});

test('ADP needs a code for double time only if somebody has any', () => {
  expect([workers, workers.slice(1)].map((some) => lacksAdpCode({ adpCompanyCode: 'XYZ' }, some))).toEqual([
    true,
    false,
  ]);
});
