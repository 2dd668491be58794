import { paidHours, RATES, statementTotal, sumFigures } from '../../../domain/payroll/statements.js';
import { toCsv } from '../reports/csv.js';
import { joinNonEmpty } from '../reports/format.js';

const RATE_NAMES = { regular: 'regular', overtime: 'overtime', double: 'double time' };
const MILE_NAMES = { travelMiles: 'miles between clients', clientMiles: 'miles with clients' };

function adjustmentNote(line) {
  const changes = Object.entries({ ...RATE_NAMES, ...MILE_NAMES })
    .filter(([figure]) => line[figure] !== 0)
    .map(([figure, name]) => `${line[figure] > 0 ? '+' : ''}${line[figure]} ${name}`);

  return `Adjusts ${line.from} to ${line.to}: ${changes.join(', ') || 'the kind of work only'}`;
}

const plainColumns = ({ period }) => ({
  Worker: ({ name }) => name,
  'Employee number': ({ employeeNo }) => employeeNo,
  'Worker ID': ({ workerId }) => workerId,
  From: () => period.from,
  To: () => period.to,
  Hours: ({ total }) => paidHours(total),
  'Regular hours': ({ total }) => total.regular,
  'Overtime hours': ({ total }) => total.overtime,
  'Double time hours': ({ total }) => total.double,
  'Travel hours': ({ total }) => total.travel,
  'Training hours': ({ total }) => total.training,
  'Meeting hours': ({ total }) => total.meeting,
  'Miles between clients': ({ total }) => total.travelMiles,
  'Miles with clients': ({ total }) => total.clientMiles,
  'Regular adjustment': ({ adjusted }) => adjusted.regular,
  'Overtime adjustment': ({ adjusted }) => adjusted.overtime,
  'Double time adjustment': ({ adjusted }) => adjusted.double,
  Note: ({ active, adjustments }) => joinNonEmpty([!active && 'Deactivated', ...adjustments.map(adjustmentNote)], '. '),
});

// A payroll service may refuse hours below zero, or take pay back unasked. `hoursBelowZero` lists them instead.
const [regular, overtime, double] = RATES.map((rate) => (row) => Math.max(0, row.total[rate]));

// `fileCautions` names the workers whose last name is guessed to be all but the first word.
function namePartsOf({ name, nameParts }) {
  const [firstName, ...rest] = name.split(/\s+/);

  return nameParts ?? { firstName, lastName: rest.join(' ') };
}

// Zeros are written out, because in Gusto a blank leaves the hours of an earlier import in place.
const gustoColumns = () => ({
  first_name: (row) => namePartsOf(row).firstName,
  last_name: (row) => namePartsOf(row).lastName,
  regular_hours: regular,
  overtime_hours: overtime,
  double_overtime_hours: double,
});

const adpColumns = ({ period, settings }) => ({
  'Co Code': () => settings.adpCompanyCode,
  'Batch ID': () => period.to.replaceAll('-', ''),
  'File #': ({ employeeNo }) => employeeNo,
  'Reg Hours': regular,
  'O/T Hours': overtime,
  'Hours 3 Code': (row) => (double(row) > 0 ? settings.adpDoubleCode : null),
  'Hours 3 Amount': (row) => double(row) || null,
});

const datedName =
  (prefix) =>
  ({ period }) =>
    `${prefix}_${period.from}_${period.to}.csv`;

const LAYOUTS = {
  plain: { columns: plainColumns, name: datedName('payroll'), forExcel: true },
  gusto: { columns: gustoColumns, name: datedName('payroll-gusto') },
  adp: { columns: adpColumns, name: ({ settings }) => `PR${settings.adpCompanyCode.padEnd(3, '_')}EPI.csv` },
};

/** A file with one row for each of a closed period's `workers`. `settings` is the agency's `payroll`. */
export function payrollFile(layout, { workers, ...about }) {
  const { columns, name, forExcel = false } = LAYOUTS[layout];
  const rows = workers.map((worker) => ({
    ...worker,
    total: statementTotal(worker),
    adjusted: sumFigures(worker.adjustments),
  }));

  return { name: name(about), mimeType: 'text/csv', bytes: toCsv(columns(about), rows, { forExcel }) };
}
